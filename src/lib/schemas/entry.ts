import { z } from "zod";
import { ENTRY_CATEGORIES } from "@/lib/categories";
import { dropInactiveValues, type EntryFormValues } from "@/lib/entry-form";
import { getGlassName } from "@/lib/flight-form";
import { MAX_SCORE, SCORE_STEP } from "@/lib/scores";
import { commitPendingWords, type WordField } from "@/lib/word-list";
import {
  calendarDateSchema,
  createNameSchema,
  createYearSchema,
  lineSchema,
  notesSchema,
  optionalLineSchema,
} from "./fields";

export const MAX_FLIGHT_ITEM_COUNT = 50;
export const FLIGHT_LIMIT_MESSAGE = `A flight holds up to ${MAX_FLIGHT_ITEM_COUNT} drinks.`;

const scoreSchema = z
  .number()
  .refine(
    (score) => score >= 0 && score <= MAX_SCORE && score % SCORE_STEP === 0,
    `A score is 0 to ${MAX_SCORE}, in steps of ${SCORE_STEP}.`,
  )
  .nullable();

const scoresShape = {
  nose: scoreSchema,
  palate: scoreSchema,
  finish: scoreSchema,
};

const flightItemsSchema = z
  .array(
    z.object({
      id: z.string(),
      name: lineSchema,
      ...scoresShape,
      note: notesSchema,
    }),
  )
  .max(MAX_FLIGHT_ITEM_COUNT, FLIGHT_LIMIT_MESSAGE)
  .transform((items) =>
    items.map((item, index) => ({
      ...item,
      position: index + 1,
      name: item.name || getGlassName(index),
    })),
  );

function createWordListSchema(field: WordField) {
  return z
    .object({ words: z.array(z.string()), pendingText: z.string() })
    .transform((wordList, context) => {
      const { value, error } = commitPendingWords(wordList, field);
      if (error) context.addIssue(error);
      return value.words;
    });
}

/**
 * Validates the editor's values and outputs the entry content to store. Keys
 * are in screen order, so the first issue belongs to the topmost field.
 */
export function createEntryFormSchema(currentTime: Date) {
  return z
    .custom<EntryFormValues>()
    .transform(dropInactiveValues)
    .pipe(
      z.object({
        category: z.enum(ENTRY_CATEGORIES),
        name: createNameSchema(),
        producer: optionalLineSchema,
        year: createYearSchema(currentTime),
        ...scoresShape,
        flightItems: flightItemsSchema,
        flavors: createWordListSchema("flavors"),
        notes: notesSchema,
        tags: createWordListSchema("tags"),
        occasion: optionalLineSchema,
        location: optionalLineSchema,
        tastedOn: calendarDateSchema,
        bottleId: z.string().nullable(),
      }),
    );
}
