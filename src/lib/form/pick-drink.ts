import { pick } from "es-toolkit/object";
import { IDENTITY_FIELDS } from "@/lib/drink/drink-fields";
import type { DrinkSuggestion } from "@/lib/history/drink-suggestions";
import {
  createDrinkValues,
  EMPTY_DRINK_VALUES,
  type DrinkValues,
} from "./drink-form";
import type { EntryFormValues } from "./entry-form";

/** The fields that keep a typed value through a pick. */
export const TYPED_FIELDS = ["year", "abv"] as const;

export type TypedField = (typeof TYPED_FIELDS)[number];

type PickOptions = {
  /** The index of the glass that receives the pick; null for the entry itself. */
  glassIndex: number | null;
  /** The fields of that drink in which the user has typed. */
  typedFields: TypedField[];
  canChangeLink: boolean;
};

export function getDrinkValues(
  values: EntryFormValues,
  glassIndex: number | null,
): DrinkValues {
  return glassIndex === null
    ? values
    : (values.flightItems[glassIndex] ?? EMPTY_DRINK_VALUES);
}

/** The form fields that picking suggestion changes. */
export function getPickChanges(
  values: EntryFormValues,
  suggestion: DrinkSuggestion,
  { glassIndex, typedFields, canChangeLink }: PickOptions,
): Partial<EntryFormValues> {
  const identity = {
    ...pick(createDrinkValues(suggestion), IDENTITY_FIELDS),
    ...pick(getDrinkValues(values, glassIndex), typedFields),
  };
  if (glassIndex !== null)
    return {
      flightItems: values.flightItems.map((item, index) =>
        index === glassIndex ? { ...item, ...identity } : item,
      ),
    };
  return {
    ...identity,
    category: suggestion.category ?? values.category,
    bottleId: canChangeLink ? suggestion.bottleId : values.bottleId,
  };
}
