import { median } from "es-toolkit/math";
import { normalizeNumberText, parseDecimal } from "@/lib/number-text";
import { MAX_SCORE, SCORE_STEP } from "@/lib/scores";
import { getHeaderKey } from "./column-fields";
import { unformatNumber } from "./spreadsheet-numbers";

export const RATING_SCALES = [5, 10, 20, 100];

const RATING_PATTERN =
  /^([\d.,]+) ?(?:(?:\/|out of|of) ?(\d+)|(%)|pts?\.?|points?|stars?)?$/i;
const SCALES_BY_HEADER_KEY = new Map([
  ["ratingscore", 5],
  ["yourrating", 5],
  ["stars", 5],
]);

/** ownScale is set when the text names one, as "4/5" does. */
type Rating = { value: number; ownScale: number | undefined };

export function parseRating(text: string): Rating | null {
  const [, valueText = "", scaleText, percentSign] =
    RATING_PATTERN.exec(unformatNumber(normalizeNumberText(text))) ?? [];
  const value = parseDecimal(valueText);
  if (value === null || Number.isNaN(value)) return null;
  return {
    value,
    ownScale: percentSign
      ? 100
      : scaleText === undefined
        ? undefined
        : Number(scaleText),
  };
}

/** value out of scale as a score, rounded half up to a step; null when value is outside the scale. */
export function convertRating(
  value: number,
  scale: number,
): { score: number; isRounded: boolean } | null {
  if (scale === 0 || value > scale) return null;
  // toFixed removes the binary error that would round an exact half down.
  const stepCount = Number(
    ((value / scale) * (MAX_SCORE / SCORE_STEP)).toFixed(6),
  );
  return {
    score: Math.round(stepCount) * SCORE_STEP,
    isRounded: !Number.isInteger(stepCount),
  };
}

/** Null when the values fit no scale clearly, and undefined when none of them needs a scale. */
export function proposeScale(
  headers: string[],
  texts: string[],
): number | null | undefined {
  const ratings = texts.flatMap((text) => parseRating(text) ?? []);
  const values = ratings.flatMap(({ value, ownScale }) =>
    ownScale === undefined ? value : [],
  );
  if (values.length === 0) return undefined;
  const typicalValue = median(values);

  const namedScale = [
    ...headers.flatMap((header) => [
      Number(/(?:\/|of|-|–|max|\() ?(\d+)\W*$/i.exec(header)?.[1]),
      SCALES_BY_HEADER_KEY.get(getHeaderKey(header)),
    ]),
    ...ratings.map(({ ownScale }) => ownScale),
  ].find(
    (scale) =>
      scale !== undefined &&
      RATING_SCALES.includes(scale) &&
      typicalValue <= scale,
  );
  if (namedScale) return namedScale;

  const smallestScale = RATING_SCALES.find((scale) =>
    values.every((value) => value <= scale),
  );
  // One typo, or a scale of 25, would otherwise halve every other rating or worse.
  return smallestScale && typicalValue > smallestScale / 2
    ? smallestScale
    : null;
}
