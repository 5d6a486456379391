import { z } from "zod";
import { DRINK_CATEGORIES } from "@/lib/categories";
import type { Bottle } from "@/lib/types";
import {
  calendarDateSchema,
  createNameSchema,
  createYearSchema,
  notesSchema,
  numericTextSchema,
  optionalLineSchema,
} from "./fields";

const MAX_QUANTITY = 999;

const quantitySchema = numericTextSchema
  .refine(
    (text) => /^\d+$/.test(text) && Number(text) <= MAX_QUANTITY,
    `Enter a whole number from 0 to ${MAX_QUANTITY}.`,
  )
  .transform(Number);

export function createBottleFormSchema(currentTime: Date) {
  return z.object({
    category: z.enum(DRINK_CATEGORIES),
    name: createNameSchema(),
    producer: optionalLineSchema,
    vintage: createYearSchema(currentTime),
    quantity: quantitySchema,
    location: optionalLineSchema,
    acquiredOn: calendarDateSchema.nullable(),
    notes: notesSchema,
  });
}

export type BottleFormValues = z.input<
  ReturnType<typeof createBottleFormSchema>
>;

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
