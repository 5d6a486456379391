import {
  useFieldError,
  useFormSelector,
  type ValidatedForm,
} from "@/hooks/use-validated-form";
import { DRINK_CATEGORIES } from "@/lib/categories";
import type { BottleFormValues } from "@/lib/schemas/bottle";
import { CategoryChips } from "../form/CategoryChips";
import { DateInput } from "../form/DateInput";
import { FormTextField, NOTES_PROPS } from "../form/FormTextField";
import { ProducerYearFields } from "../form/ProducerYearFields";
import { QuantityInput } from "../form/QuantityInput";
import { ScrollAnchor } from "../form/ScrollAnchor";
import { PROPER_NAME_PROPS } from "../form/TextField";
import { SectionCard } from "../SectionCard";

type BottleInputsProps = {
  form: ValidatedForm<BottleFormValues>;
  shouldFocusName: boolean;
};

export function BottleInputs({ form, shouldFocusName }: BottleInputsProps) {
  const values = useFormSelector(
    form,
    ({ category, quantity, acquiredOn }) => ({
      category,
      quantity,
      acquiredOn,
    }),
  );
  const quantityError = useFieldError(form, "quantity");
  return (
    <>
      <SectionCard>
        <CategoryChips
          categories={DRINK_CATEGORIES}
          value={values.category}
          onChange={(category) => form.setFieldValue("category", category)}
        />
        <FormTextField
          form={form}
          path="name"
          label="Bottle name"
          {...PROPER_NAME_PROPS}
          autoFocus={shouldFocusName}
        />
        <ProducerYearFields
          form={form}
          producer={{ path: "producer" }}
          year={{ path: "vintage", label: "Vintage" }}
        />
      </SectionCard>
      <SectionCard>
        <ScrollAnchor name="quantity">
          <QuantityInput
            value={values.quantity}
            error={quantityError}
            onChange={(quantity) => form.setFieldValue("quantity", quantity)}
          />
        </ScrollAnchor>
        <FormTextField
          form={form}
          path="location"
          label="Location"
          placeholder="Rack, shelf or fridge"
        />
        <DateInput
          label="Acquired on"
          value={values.acquiredOn}
          onChange={(date) => form.setFieldValue("acquiredOn", date)}
          onClear={() => form.setFieldValue("acquiredOn", null)}
        />
        <FormTextField form={form} path="notes" {...NOTES_PROPS} />
      </SectionCard>
    </>
  );
}
