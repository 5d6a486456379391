import type { Score } from "@/lib/scores";

/** The one declaration of what a single entry and a glass of a flight both record. */
export const EMPTY_DRINK = {
  name: "",
  producer: null as string | null,
  year: null as number | null,
  nose: null as Score,
  noseNote: "",
  palate: null as Score,
  palateNote: "",
  finish: null as Score,
  finishNote: "",
  /** Alcohol by volume, in percent. */
  abv: null as number | null,
};

export type Drink = typeof EMPTY_DRINK;
export type DrinkField = keyof Drink;

export const DRINK_FIELDS = Object.keys(EMPTY_DRINK) as DrinkField[];

/** The fields that identify a drink, as opposed to one tasting of it. */
export const IDENTITY_FIELDS = [
  "name",
  "producer",
  "year",
  "abv",
] as const satisfies DrinkField[];

export type DrinkIdentity = Pick<Drink, (typeof IDENTITY_FIELDS)[number]>;

export function formatAbv(abv: number | null): string | null {
  return abv === null ? null : `${abv}% ABV`;
}
