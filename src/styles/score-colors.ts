import type { Score } from "@/lib/scores";
import type { ThemeColors } from "./themes";

function getScoreBand(score: number): keyof ThemeColors["scoreBands"] {
  if (score >= 9) return "outstanding";
  if (score >= 7.5) return "veryGood";
  if (score >= 6) return "good";
  return score >= 4 ? "fair" : "poor";
}

export function getScoreColors(colors: ThemeColors, score: Score) {
  return score === null
    ? { fill: colors.surfaceVariant, text: colors.onSurfaceVariant }
    : {
        fill: colors.scoreBands[getScoreBand(score)],
        text: colors.onScoreBand,
      };
}
