import { useFormSelector } from "@/hooks/form/use-validated-form";
import { computeOverallScore, UNSET_SCORES, type Score } from "@/lib/scores";
import type { EntryForm } from "./use-entry-editor";

export function useFlightItemScore(form: EntryForm, index: number): Score {
  // After a removal the selector runs once with an index past the end.
  return useFormSelector(form, ({ flightItems }) =>
    computeOverallScore(flightItems[index] ?? UNSET_SCORES),
  );
}
