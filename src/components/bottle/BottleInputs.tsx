import { CategoryChips } from "@/components/form/CategoryChips";
import { DateInput } from "@/components/form/DateInput";
import { FormTextField, NOTES_PROPS } from "@/components/form/FormTextField";
import { IdentityFields } from "@/components/form/IdentityFields";
import { QuantityInput } from "@/components/form/QuantityInput";
import { SectionCard } from "@/components/ui/SectionCard";
import { useTypedAppFormContext } from "@/contexts/form-context";
import { DRINK_CATEGORIES } from "@/lib/categories";
import type { BottleFormValues } from "@/lib/schemas/bottle";

const FORM_TYPE = { defaultValues: {} as BottleFormValues };

export function BottleInputs({
  shouldFocusName,
}: {
  shouldFocusName: boolean;
}) {
  const form = useTypedAppFormContext(FORM_TYPE);

  return (
    <>
      <SectionCard>
        <form.AppField name="category">
          {() => <CategoryChips categories={DRINK_CATEGORIES} />}
        </form.AppField>
        <IdentityFields
          form={form}
          fields={{ name: "name", producer: "producer", year: "vintage" }}
          nameProps={{ label: "Bottle name", autoFocus: shouldFocusName }}
          yearProps={{ label: "Vintage" }}
        />
      </SectionCard>
      <SectionCard>
        <form.AppField name="quantity">{() => <QuantityInput />}</form.AppField>
        <form.AppField name="location">
          {() => (
            <FormTextField
              label="Location"
              placeholder="Rack, shelf or fridge"
            />
          )}
        </form.AppField>
        <form.AppField name="acquiredOn">
          {() => <DateInput label="Acquired on" isOptional />}
        </form.AppField>
        <form.AppField name="notes">
          {() => <FormTextField {...NOTES_PROPS} />}
        </form.AppField>
      </SectionCard>
    </>
  );
}
