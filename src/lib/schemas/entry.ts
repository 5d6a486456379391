import { z } from "zod";
import { DRINK_CATEGORIES, ENTRY_CATEGORIES } from "@/lib/categories";
import { getGlassName } from "@/lib/drink/tasting";
import type { Entry, FlightItem } from "@/lib/types";
import { commitPendingWords, type WordField } from "@/lib/word-list";
import {
  abvSchema,
  calendarDateSchema,
  createNameSchema,
  getYearSchema,
  lineSchema,
  notesSchema,
  optionalLineSchema,
  scoreSchema,
} from "./fields";

export const MAX_FLIGHT_ITEM_COUNT = 50;
export const FLIGHT_LIMIT_MESSAGE = `A flight holds up to ${MAX_FLIGHT_ITEM_COUNT} drinks.`;
const POSITION_MESSAGE = `Each glass needs its own number, from 1 to ${MAX_FLIGHT_ITEM_COUNT}.`;

/** What the user decides about an entry, in the editor or in an imported file. */
export type EntryContent = Omit<
  Entry,
  "id" | "isExample" | "createdAt" | "updatedAt" | "flightItems"
> & {
  flightItems: Omit<FlightItem, "entryId">[];
};

export function hasAscendingPositions(items: { position: number }[]): boolean {
  return items.every(
    ({ position }, index) => position > (items[index - 1]?.position ?? 0),
  );
}

function createDrinkShape(currentTime: Date) {
  return {
    name: createNameSchema(),
    producer: optionalLineSchema,
    year: getYearSchema(currentTime),
    nose: scoreSchema,
    noseNote: notesSchema,
    palate: scoreSchema,
    palateNote: notesSchema,
    finish: scoreSchema,
    finishNote: notesSchema,
    abv: abvSchema,
  };
}

function createWordListSchema(field: WordField) {
  return z.array(z.string()).transform((words, context) => {
    const { value, error } = commitPendingWords(
      { words, pendingText: "" },
      field,
    );
    if (error) context.addIssue(error);
    return value.words;
  });
}

/** Keys are in screen order, so the first issue belongs to the topmost field. */
export function createEntryContentSchema(currentTime: Date) {
  const drinkShape = createDrinkShape(currentTime);
  const itemSchema = z
    .object({
      id: z.string(),
      position: z
        .int(POSITION_MESSAGE)
        .max(MAX_FLIGHT_ITEM_COUNT, POSITION_MESSAGE),
      ...drinkShape,
      name: lineSchema,
      note: notesSchema,
    })
    .transform((item) => ({
      ...item,
      name: item.name || getGlassName(item.position),
    }));

  return z.object({
    tastedOn: calendarDateSchema,
    occasion: optionalLineSchema,
    location: optionalLineSchema,
    category: z.enum(ENTRY_CATEGORIES, "Choose a category."),
    flightItems: z
      .array(itemSchema)
      .max(MAX_FLIGHT_ITEM_COUNT, FLIGHT_LIMIT_MESSAGE)
      .refine(hasAscendingPositions, POSITION_MESSAGE),
    ...drinkShape,
    flightCategory: z.enum(DRINK_CATEGORIES, "Choose a category.").nullable(),
    flavors: createWordListSchema("flavors"),
    notes: notesSchema,
    tags: createWordListSchema("tags"),
    bottleId: z.string().nullable(),
  }) satisfies z.ZodType<EntryContent, EntryContent>;
}

/** A user's own entry, created and updated at timestamp. */
export function buildEntry(
  id: string,
  content: EntryContent,
  timestamp: string,
): Entry {
  return {
    ...content,
    id,
    isExample: false,
    createdAt: timestamp,
    updatedAt: timestamp,
    flightItems: content.flightItems.map((item) => ({ ...item, entryId: id })),
  };
}
