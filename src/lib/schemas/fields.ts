import { z } from "zod";
import { memoizeByYear } from "@/lib/memoize";
import { MAX_SCORE, SCORE_STEP } from "@/lib/scores";
import {
  countCodePoints,
  formatNumber,
  normalizeLine,
  normalizeText,
} from "@/lib/text";

export const MAX_LINE_LENGTH = 120;
const MAX_NOTES_LENGTH = 10_000;
const MIN_YEAR = 1800;

function createTextSchema(
  maxLength: number,
  normalize: (text: string) => string,
) {
  return z
    .string()
    .transform(normalize)
    .superRefine((text, context) => {
      if (text.length <= maxLength) return;
      const characterCount = countCodePoints(text);
      if (characterCount > maxLength) {
        context.addIssue(
          `Use at most ${formatNumber(maxLength)} characters. This has ${formatNumber(characterCount)}.`,
        );
      }
    });
}

export const lineSchema = createTextSchema(MAX_LINE_LENGTH, normalizeLine);
export const optionalLineSchema = lineSchema
  .transform((text) => text || null)
  .nullable();
export const notesSchema = createTextSchema(MAX_NOTES_LENGTH, normalizeText);
export const calendarDateSchema = z.iso.date("Choose a date.");

export function createNameSchema(maxLength = MAX_LINE_LENGTH) {
  return createTextSchema(maxLength, normalizeLine).refine(
    (name) => name !== "",
    "Enter a name.",
  );
}

export const getYearSchema = memoizeByYear((currentTime) => {
  const maxYear = currentTime.getFullYear() + 1;
  return z
    .number("Enter a four-digit year, like 2012.")
    .refine(
      (year) => Number.isInteger(year) && year >= MIN_YEAR && year <= maxYear,
      `Enter a year from ${MIN_YEAR} to ${maxYear}.`,
    )
    .nullable();
});

const ABV_MESSAGE = "Enter an ABV from 0 to 100, with up to two decimals.";

export const abvSchema = z
  .number(ABV_MESSAGE)
  .refine(
    (abv) => abv >= 0 && abv <= 100 && Number(abv.toFixed(2)) === abv,
    ABV_MESSAGE,
  )
  .nullable();

const SCORE_MESSAGE = `A score is 0 to ${MAX_SCORE}, in steps of ${SCORE_STEP}.`;

export const scoreSchema = z
  .number(SCORE_MESSAGE)
  .refine(
    (score) => score >= 0 && score <= MAX_SCORE && score % SCORE_STEP === 0,
    SCORE_MESSAGE,
  )
  .nullable();
