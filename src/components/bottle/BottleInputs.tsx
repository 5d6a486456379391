import { CategoryChips } from "@/components/form/CategoryChips";
import { DateInput } from "@/components/form/DateInput";
import { FormTextField, NOTES_PROPS } from "@/components/form/FormTextField";
import { ProducerYearFields } from "@/components/form/ProducerYearFields";
import { QuantityInput } from "@/components/form/QuantityInput";
import { ScrollAnchor } from "@/components/form/ScrollAnchor";
import { SectionCard } from "@/components/ui/SectionCard";
import { PROPER_NAME_PROPS } from "@/components/ui/TextField";
import {
  useFieldError,
  useFormSelector,
  type ValidatedForm,
} from "@/hooks/form/use-validated-form";
import { DRINK_CATEGORIES } from "@/lib/categories";
import type { BottleFormValues } from "@/lib/schemas/bottle";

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
