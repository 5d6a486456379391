import { ScoreBadge } from "@/components/score/ScoreBadge";
import { useEntryValues } from "@/hooks/entry/use-entry-form";
import { getDrinkValues } from "@/lib/form/pick-drink";
import { computeEntryScore, computeOverallScore } from "@/lib/scores";
import type { GlassReference } from "./DrinkFields";

/** The live score of a glass, or of the whole entry. */
export function FormScoreBadge({
  glass,
  diameter,
}: {
  glass?: GlassReference;
  diameter: number;
}) {
  const score = useEntryValues((values) =>
    glass
      ? computeOverallScore(getDrinkValues(values, glass.index))
      : computeEntryScore(values),
  );
  return (
    <ScoreBadge
      label={glass ? `Score of ${glass.name}` : "Overall score"}
      score={score}
      diameter={diameter}
    />
  );
}
