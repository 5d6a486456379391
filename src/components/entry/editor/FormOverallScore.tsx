import { ScoreBadge } from "@/components/score/ScoreBadge";
import type { EntryForm } from "@/hooks/entry/use-entry-editor";
import { useFormSelector } from "@/hooks/form/use-validated-form";
import { computeEntryScore } from "@/lib/scores";

export function FormOverallScore({ form }: { form: EntryForm }) {
  return (
    <ScoreBadge
      label="Overall score"
      score={useFormSelector(form, computeEntryScore)}
      diameter={46}
    />
  );
}
