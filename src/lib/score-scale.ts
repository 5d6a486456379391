import { MAX_SCORE, SCORE_STEP } from "./scores";

export const SCALE_HEIGHT = 60;
export const MARK_ROW_HEIGHT = 28;
export const WHOLE_SCORES = Array.from(
  { length: MAX_SCORE + 1 },
  (_, score) => score,
);
export const HALF_SCORES = WHOLE_SCORES.slice(1).map(
  (score) => score - SCORE_STEP,
);

type Point = { x: number; y: number };

/** Each whole score is centered in an equal cell of the lower row, with the half scores between them in the upper row. */
function getMarkCenter(score: number, scaleWidth: number): Point {
  return {
    x: ((score + 0.5) * scaleWidth) / WHOLE_SCORES.length,
    y: Number.isInteger(score)
      ? SCALE_HEIGHT - MARK_ROW_HEIGHT / 2
      : MARK_ROW_HEIGHT / 2,
  };
}

/** The score whose mark is nearest to the touch. Without y, as in a drag, both rows count alike. */
export function findNearestScore(
  { x, y }: { x: number; y?: number },
  scaleWidth: number,
): number {
  function getDistance(score: number) {
    const center = getMarkCenter(score, scaleWidth);
    return Math.hypot(x - center.x, (y ?? center.y) - center.y);
  }
  return [...WHOLE_SCORES, ...HALF_SCORES].reduce((nearestScore, score) =>
    getDistance(score) < getDistance(nearestScore) ? score : nearestScore,
  );
}
