import { DateInput } from "@/components/form/DateInput";
import { FormTextField } from "@/components/form/FormTextField";
import { SectionCard } from "@/components/ui/SectionCard";
import { useEntryForm } from "@/hooks/entry/use-entry-form";
import { ValueSuggestions } from "./ValueSuggestions";

const LINE_FIELDS = [
  ["occasion", "Occasion"],
  ["location", "Location"],
] as const;

export function OccasionFields() {
  const form = useEntryForm();

  return (
    <SectionCard>
      <form.AppField name="tastedOn">
        {() => <DateInput label="Tasting date" />}
      </form.AppField>
      {LINE_FIELDS.map(([field, label]) => (
        <form.AppField key={field} name={field}>
          {() => (
            <>
              <FormTextField label={label} />
              <ValueSuggestions field={field} />
            </>
          )}
        </form.AppField>
      ))}
    </SectionCard>
  );
}
