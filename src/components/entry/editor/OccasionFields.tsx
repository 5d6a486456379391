import { DateInput } from "@/components/form/DateInput";
import { FormTextField } from "@/components/form/FormTextField";
import { SectionCard } from "@/components/ui/SectionCard";
import type { EntryForm } from "@/hooks/entry/use-entry-editor";
import { useFormSelector } from "@/hooks/form/use-validated-form";
import { ValueSuggestions } from "./ValueSuggestions";

export function OccasionFields({ form }: { form: EntryForm }) {
  const tastedOn = useFormSelector(form, (values) => values.tastedOn);
  return (
    <SectionCard title="When and where">
      <FormTextField form={form} path="occasion" label="Occasion" />
      <ValueSuggestions form={form} field="occasion" />
      <FormTextField form={form} path="location" label="Location" />
      <ValueSuggestions form={form} field="location" />
      <DateInput
        label="Tasting date"
        value={tastedOn}
        onChange={(date) => form.setFieldValue("tastedOn", date)}
      />
    </SectionCard>
  );
}
