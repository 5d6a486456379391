import { mapValues, pick } from "es-toolkit/object";
import {
  DRINK_FIELDS,
  EMPTY_DRINK,
  type Drink,
  type DrinkField,
} from "@/lib/drink/drink-fields";
import { parseAbv, parseYear } from "@/lib/number-text";
import { UNSET_SCORES, type Score, type ScoreDimension } from "@/lib/scores";
import { normalizeText } from "@/lib/text";

/** A drink's fields as typed: every field but a score is text. */
export type DrinkValues = {
  [Field in DrinkField]: Field extends ScoreDimension ? Score : string;
};

function isScoreField(field: string): field is ScoreDimension {
  return field in UNSET_SCORES;
}

export function createDrinkValues(drink: Partial<Drink>): DrinkValues {
  return mapValues(EMPTY_DRINK, (_emptyValue, field) =>
    isScoreField(field) ? (drink[field] ?? null) : String(drink[field] ?? ""),
  ) as DrinkValues;
}

export const EMPTY_DRINK_VALUES = createDrinkValues({});

/** Unreadable number text becomes NaN, which the content schema rejects with a message. */
export function parseDrinkValues(values: DrinkValues): Drink {
  return {
    ...pick(values, DRINK_FIELDS),
    year: parseYear(values.year),
    abv: parseAbv(values.abv),
  };
}

export function hasAnyValue(
  values: DrinkValues,
  fields: readonly DrinkField[],
): boolean {
  return fields.some(
    (field) => normalizeText(String(values[field] ?? "")) !== "",
  );
}
