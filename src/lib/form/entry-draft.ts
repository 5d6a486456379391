import { mapValues } from "es-toolkit/object";
import isEqual from "fast-deep-equal";
import { z } from "zod";
import { DRINK_CATEGORIES, ENTRY_CATEGORIES } from "@/lib/categories";
import type { DrinkField } from "@/lib/drink/drink-fields";
import {
  hasAscendingPositions,
  MAX_FLIGHT_ITEM_COUNT,
} from "@/lib/schemas/entry";
import { calendarDateSchema, scoreSchema } from "@/lib/schemas/fields";
import { EMPTY_DRINK_VALUES, type DrinkValues } from "./drink-form";
import { createEntryFormValues, type EntryFormValues } from "./entry-form";
import { createEmptyFlightItem, type FlightItemValues } from "./flight-form";

export type EntryDraft = {
  entryId: string;
  values: EntryFormValues;
  updatedAt: string;
  /** Part of the stored draft was unreadable, and is empty in values. */
  isDamaged: boolean;
};

/** An object schema in which each unreadable field takes its value from emptyValues. */
function createTolerantSchema<Values extends object>(
  shape: { [Field in keyof Values]: z.ZodType<Values[Field]> },
  createEmptyValues: () => Values,
): z.ZodType<Values> {
  const fieldSchemas = mapValues(
    shape as Record<string, z.ZodType>,
    (schema, field) =>
      schema.catch(() => createEmptyValues()[field as keyof Values]),
  );
  return (z.object(fieldSchemas) as z.ZodType<Values>).catch(createEmptyValues);
}

const drinkShape = mapValues(EMPTY_DRINK_VALUES, (emptyValue) =>
  emptyValue === null ? scoreSchema : z.string(),
) as { [Field in DrinkField]: z.ZodType<DrinkValues[Field]> };

const wordListSchema = z.object({
  words: z.array(z.string()),
  pendingText: z.string(),
});

function createValuesSchema(today: string, createId: () => string) {
  const itemSchema = createTolerantSchema<FlightItemValues>(
    {
      ...drinkShape,
      id: z.string(),
      position: z.int().min(1).max(MAX_FLIGHT_ITEM_COUNT),
      isPlaceholder: z.boolean(),
      note: z.string(),
    },
    () => createEmptyFlightItem(createId(), 1),
  );
  return createTolerantSchema<EntryFormValues>(
    {
      ...drinkShape,
      category: z.enum(ENTRY_CATEGORIES),
      flightCategory: z.enum(DRINK_CATEGORIES).nullable(),
      flightItems: z
        .array(itemSchema)
        .transform((items) =>
          hasAscendingPositions(items)
            ? items
            : items.map((item, index) => ({ ...item, position: index + 1 })),
        ),
      flavors: wordListSchema,
      notes: z.string(),
      tags: wordListSchema,
      occasion: z.string(),
      location: z.string(),
      tastedOn: calendarDateSchema,
      bottleId: z.string().nullable(),
    },
    () =>
      createEntryFormValues({ category: "wine", tastedOn: today }, createId),
  );
}

/** Returns a parser that keeps every readable field of a stored draft, and never throws. */
export function createDraftParser(today: string, createId: () => string) {
  let schema: z.ZodType<EntryFormValues> | undefined;
  return function parseDraftValues(
    storedValues: unknown,
  ): Pick<EntryDraft, "values" | "isDamaged"> {
    // Built on first use, because most launches have no draft.
    schema ??= createValuesSchema(today, createId);
    const values = schema.parse(storedValues);
    return { values, isDamaged: !isEqual(values, storedValues) };
  };
}
