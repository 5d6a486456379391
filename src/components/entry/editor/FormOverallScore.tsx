import type { EntryForm } from "@/hooks/use-entry-editor";
import { useFormSelector } from "@/hooks/use-validated-form";
import { computeEntryScore } from "@/lib/scores";
import { ScoreBadge } from "../../ScoreBadge";

export function FormOverallScore({ form }: { form: EntryForm }) {
  return (
    <ScoreBadge
      label="Overall score"
      score={useFormSelector(form, computeEntryScore)}
      diameter={46}
    />
  );
}
