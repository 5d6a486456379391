import type { EntryForm } from "@/hooks/use-entry-editor";
import { useFormSelector } from "@/hooks/use-validated-form";
import { DateInput } from "../../form/DateInput";
import { FormTextField } from "../../form/FormTextField";
import { SectionCard } from "../../SectionCard";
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
