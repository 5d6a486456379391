import { z } from "zod";
import {
  countCodePoints,
  formatNumber,
  normalizeLine,
  normalizeText,
} from "@/lib/text";

const MAX_LINE_LENGTH = 120;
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
      const length = countCodePoints(text);
      if (length > maxLength) {
        context.addIssue(
          `Use at most ${formatNumber(maxLength)} characters. This has ${formatNumber(length)}.`,
        );
      }
    });
}

export const lineSchema = createTextSchema(MAX_LINE_LENGTH, normalizeLine);
export const optionalLineSchema = lineSchema.transform((text) => text || null);
export const notesSchema = createTextSchema(MAX_NOTES_LENGTH, normalizeText);
export const calendarDateSchema = z.iso.date("Choose a date.");

export function createNameSchema(maxLength = MAX_LINE_LENGTH) {
  return createTextSchema(maxLength, normalizeLine).refine(
    (name) => name !== "",
    "Enter a name.",
  );
}

/** Text from a number pad; NFKC converts full-width digits. */
export const numericTextSchema = z
  .string()
  .transform((text) => text.normalize("NFKC").trim());

export function createYearSchema(currentTime: Date) {
  const maxYear = currentTime.getFullYear() + 1;
  return numericTextSchema
    .refine(
      (text) => /^(\d{4})?$/.test(text),
      "Enter a four-digit year, like 2012.",
    )
    .transform((text) => (text === "" ? null : Number(text)))
    .refine(
      (year) => year === null || (year >= MIN_YEAR && year <= maxYear),
      `Enter a year from ${MIN_YEAR} to ${maxYear}.`,
    );
}
