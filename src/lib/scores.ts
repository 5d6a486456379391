import { formatCount, joinParts } from "./text";

export const SCORE_DIMENSIONS = ["nose", "palate", "finish"] as const;
export const SCORE_NOTE_FIELDS = SCORE_DIMENSIONS.map(
  (dimension) => `${dimension}Note` as const,
);
export const MAX_SCORE = 10;
export const SCORE_STEP = 0.5;

export type ScoreDimension = (typeof SCORE_DIMENSIONS)[number];
/** null is unset; 0 is a score. */
export type Score = number | null;
export type Scores = Record<ScoreDimension, Score>;

export const SCORE_LABELS: Record<ScoreDimension, string> = {
  nose: "Nose",
  palate: "Palate",
  finish: "Finish",
};

export const UNSET_SCORES: Scores = { nose: null, palate: null, finish: null };

/** Mean of the set scores, rounded half up to one decimal in integer tenths. */
function computeRoundedMean(scores: Score[]): Score {
  let scoreCount = 0;
  let total = 0;
  for (const score of scores) {
    if (score === null) continue;
    scoreCount += 1;
    total += score;
  }
  if (scoreCount === 0) return null;
  const totalTenths = Math.round(total * 10);
  return Math.floor((2 * totalTenths + scoreCount) / (2 * scoreCount)) / 10;
}

export function computeOverallScore({ nose, palate, finish }: Scores): Score {
  return computeRoundedMean([nose, palate, finish]);
}

export function computeFlightScore(items: readonly Scores[]): Score {
  return computeRoundedMean(items.map(computeOverallScore));
}

export function computeEntryScore(
  entry: Scores & { category: string; flightItems: readonly Scores[] },
): Score {
  return entry.category === "flight"
    ? computeFlightScore(entry.flightItems)
    : computeOverallScore(entry);
}

/** The items with the highest overall score: several when they tie, and none when no score is lower. */
export function findHighestItems<Item extends Scores>(
  items: readonly Item[],
): Item[] {
  const overallScores = items.map(computeOverallScore);
  const distinctScores = new Set(
    overallScores.filter((score) => score !== null),
  );
  const highestScore = Math.max(...distinctScores);
  return distinctScores.size > 1
    ? items.filter((_, index) => overallScores[index] === highestScore)
    : [];
}

/** Highest first and unscored last; equal scores keep their order. A bucket sort, because there are only 102 scores. */
export function sortByScore<Item extends { score: Score }>(
  items: readonly Item[],
): Item[] {
  const buckets: Item[][] = [];
  for (const item of items) {
    const rank = Math.round((MAX_SCORE - (item.score ?? -0.1)) * 10);
    (buckets[rank] ??= []).push(item);
  }
  return buckets.flat();
}

export function summarizeScores(scores: Score[]): string {
  const average = computeRoundedMean(scores);
  return joinParts([
    formatCount(scores.length, "tasting"),
    average === null ? null : `average ${formatScore(average)}`,
  ]);
}

/** One step up or down within 0..MAX_SCORE; an unset score becomes the midpoint. */
export function stepScore(score: Score, direction: 1 | -1): number {
  if (score === null) return MAX_SCORE / 2;
  return Math.min(MAX_SCORE, Math.max(0, score + direction * SCORE_STEP));
}

export function formatScore(score: Score): string {
  return score === null ? "—" : score.toFixed(1);
}

/** The screen reader text of a score. */
export function describeScore(score: Score): string {
  return score === null
    ? "Not scored"
    : `${formatScore(score)} out of ${MAX_SCORE}`;
}
