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
