import type { Score } from "@/lib/scores";
import type { ThemeColors } from "./themes";

/** The lowest score of each band. The bands are narrow from 7 to 9, where most scores fall. */
const BAND_MINIMUMS = [0, 5, 7, 7.5, 8, 8.5, 9];

export function getScoreColors(colors: ThemeColors, score: Score) {
  const bandIndex =
    score === null
      ? -1
      : BAND_MINIMUMS.findLastIndex((minimum) => score >= minimum);
  return (
    colors.scoreBands[bandIndex] ?? {
      fill: colors.surfaceVariant,
      text: colors.onSurfaceVariant,
    }
  );
}
