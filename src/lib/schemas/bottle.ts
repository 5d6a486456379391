import { z } from "zod";
import { DRINK_CATEGORIES } from "@/lib/categories";
import { parseWholeNumber, parseYear } from "@/lib/number-text";
import type { Bottle } from "@/lib/types";
import {
  calendarDateSchema,
  createNameSchema,
  getYearSchema,
  notesSchema,
  optionalLineSchema,
} from "./fields";

const MAX_QUANTITY = 999;

const QUANTITY_MESSAGE = `Enter a whole number from 0 to ${MAX_QUANTITY}.`;

export const quantitySchema = z
  .int(QUANTITY_MESSAGE)
  .min(0, QUANTITY_MESSAGE)
  .max(MAX_QUANTITY, QUANTITY_MESSAGE);

/** What the user decides about a bottle, in the editor or in an imported file. */
export type BottleContent = Omit<Bottle, "id" | "createdAt">;

export type BottleFormValues = Pick<Bottle, "category" | "acquiredOn"> &
  Record<Exclude<keyof BottleContent, "category" | "acquiredOn">, string>;

export function createBottleContentSchema(currentTime: Date) {
  return z.object({
    category: z.enum(DRINK_CATEGORIES, "Choose a category."),
    name: createNameSchema(),
    producer: optionalLineSchema,
    vintage: getYearSchema(currentTime),
    quantity: quantitySchema,
    location: optionalLineSchema,
    acquiredOn: calendarDateSchema.nullable(),
    notes: notesSchema,
  });
}

export function createBottleFormSchema(currentTime: Date) {
  return z
    .custom<BottleFormValues>()
    .transform((values): BottleContent => ({
      ...values,
      vintage: parseYear(values.vintage),
      quantity: parseWholeNumber(values.quantity) ?? NaN,
    }))
    .pipe(createBottleContentSchema(currentTime));
}

export function createBottleFormValues(
  bottle: Bottle | undefined,
): BottleFormValues {
  return {
    category: bottle?.category ?? "wine",
    name: bottle?.name ?? "",
    producer: bottle?.producer ?? "",
    vintage: String(bottle?.vintage ?? ""),
    quantity: String(bottle?.quantity ?? 1),
    location: bottle?.location ?? "",
    acquiredOn: bottle?.acquiredOn ?? null,
    notes: bottle?.notes ?? "",
  };
}

/** quantity + delta, kept within 0..MAX_QUANTITY. */
export function stepQuantity(quantity: number, delta: number): number {
  return Math.min(MAX_QUANTITY, Math.max(0, quantity + delta));
}
