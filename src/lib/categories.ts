export const DRINK_CATEGORIES = ["wine", "spirit", "beer", "cocktail"] as const;
export const ENTRY_CATEGORIES = [...DRINK_CATEGORIES, "flight"] as const;

export type DrinkCategory = (typeof DRINK_CATEGORIES)[number];
export type EntryCategory = (typeof ENTRY_CATEGORIES)[number];

export const CATEGORY_LABELS: Record<EntryCategory, string> = {
  wine: "Wine",
  spirit: "Spirit",
  beer: "Beer",
  cocktail: "Cocktail",
  flight: "Flight",
};

export const CATEGORY_ICONS: Record<EntryCategory, string> = {
  wine: "glass-wine",
  spirit: "liquor",
  beer: "glass-mug-variant",
  cocktail: "glass-cocktail",
  flight: "format-list-numbered",
};

type EntryCategories = {
  category: EntryCategory;
  flightCategory: DrinkCategory | null;
};

/** The category of an entry's drinks; null for a flight that does not name one. */
export function getDrinkCategory({
  category,
  flightCategory,
}: EntryCategories): DrinkCategory | null {
  return category === "flight" ? flightCategory : category;
}

export function describeCategory({
  category,
  flightCategory,
}: EntryCategories): string {
  return flightCategory
    ? `${CATEGORY_LABELS[flightCategory]} flight`
    : CATEGORY_LABELS[category];
}
