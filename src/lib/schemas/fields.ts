import { z } from "zod";
import { memoizeByYear } from "@/lib/memoize";
import { MAX_SCORE, SCORE_STEP } from "@/lib/scores";
import {
  countCodePoints,
  exceedsLength,
  formatNumber,
  normalizeLine,
  normalizeText,
} from "@/lib/text";

export const MAX_LINE_LENGTH = 120;
const MAX_NOTES_LENGTH = 10_000;
const MIN_YEAR = 1800;

type TextRules<EmptyValue> = {
  maxLength: number;
  normalize: (text: string) => string;
  /** The output for blank text. Without it, blank text is an error. */
  emptyValue?: EmptyValue;
};

// One transform instead of a chain of refinements, because an import runs it for every field of every row.
function createTextSchema<EmptyValue = never>({
  maxLength,
  normalize,
  emptyValue,
}: TextRules<EmptyValue>) {
  return z.string().transform((typedText, context): string | EmptyValue => {
    const text = normalize(typedText);
    if (text === "" && emptyValue !== undefined) return emptyValue;
    if (text === "") context.addIssue("Enter a name.");
    if (exceedsLength(text, maxLength))
      context.addIssue(
        `Use at most ${formatNumber(maxLength)} characters. This has ${formatNumber(countCodePoints(text))}.`,
      );
    return text;
  });
}

const LINE_RULES = { maxLength: MAX_LINE_LENGTH, normalize: normalizeLine };

export const lineSchema = createTextSchema({ ...LINE_RULES, emptyValue: "" });
export const optionalLineSchema = createTextSchema({
  ...LINE_RULES,
  emptyValue: null,
}).nullable();
export const notesSchema = createTextSchema({
  maxLength: MAX_NOTES_LENGTH,
  normalize: normalizeText,
  emptyValue: "",
});
export const calendarDateSchema = z.iso.date("Choose a date.");

export function createNameSchema(maxLength = MAX_LINE_LENGTH) {
  return createTextSchema({ ...LINE_RULES, maxLength });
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
