import { DRINK_CATEGORIES, type DrinkCategory } from "@/lib/categories";
import { foldText } from "@/lib/fold-text";
import { splitWordList } from "@/lib/history/vocabulary";
import { SCORE_LABELS } from "@/lib/scores";

export const COLUMN_FIELD_LABELS = {
  name: "Name",
  producer: "Producer",
  year: "Year",
  abv: "ABV",
  category: "Category",
  rating: "Rating",
  ...SCORE_LABELS,
  flavors: "Flavors",
  tags: "Tags",
  occasion: "Occasion",
  location: "Location",
  date: "Date",
  quantity: "Quantity",
  notes: "Notes",
  /** The value follows its column's name. */
  labeledNotes: "Add to notes",
  omitted: "Leave out",
};

export type ColumnField = keyof typeof COLUMN_FIELD_LABELS;
export type TableKind = "tastings" | "bottles";

export const FIELDS_BY_KIND: Record<TableKind, ColumnField[]> = {
  tastings: (Object.keys(COLUMN_FIELD_LABELS) as ColumnField[]).filter(
    (field) => field !== "quantity",
  ),
  bottles: [
    "name",
    "producer",
    "year",
    "category",
    "quantity",
    "location",
    "date",
    "notes",
    "labeledNotes",
    "omitted",
  ],
};

/** The fields that at most one column can fill. */
export const SINGLE_COLUMN_FIELDS: ColumnField[] = [
  "name",
  "producer",
  "year",
  "abv",
  "category",
  "rating",
  "date",
  "quantity",
];

/** Without case, accents, spaces, punctuation or a suffix such as "(out of 10)". */
export function getHeaderKey(header: string): string {
  return foldText(header.slice(0, 100))
    .replace(/[([].*|(\/|out of) ?\d+\s*$/, "")
    .replace(/[^\p{L}\p{N}]/gu, "");
}

function splitKeys(list: string): string[] {
  return splitWordList(list).map(getHeaderKey);
}

export const TASTING_DATE_KEYS = splitKeys(
  "tasting date, tasted on, date tasted, tasted, consumed, date consumed, scan date, check-in date",
);
export const PURCHASE_DATE_KEYS = splitKeys(
  "purchase date, acquired on, acquired, date acquired, purchased, date purchased, bought",
);
export const QUANTITY_KEYS = splitKeys(
  "quantity, qty, bottles, stock, in stock, bottle count",
);

/** Header synonyms. Where one column can fill a field, the earlier synonym wins. */
export const HEADER_KEYS: Partial<Record<ColumnField, string[]>> = {
  name: splitKeys(`drink name, beer name, wine name, whisky name, whiskey name, spirit name, cocktail name, bottle name,
    name, drink, beer, wine, whisky, whiskey, spirit, cocktail, bottle, expression, bottling, product, title, label`),
  producer: splitKeys(
    "producer, producer name, brewery name, brewery, brewer, winery, distillery, distiller, domaine, estate, maker, brand",
  ),
  year: splitKeys("vintage, year, vintage year"),
  abv: splitKeys(
    "abv, beer abv, alcohol, alc, alc vol, alcohol by volume, strength",
  ),
  category: splitKeys("category, drink type, type, kind"),
  rating: splitKeys(
    "your rating, my rating, my score, your score, rating score, rating, score, overall, overall score, stars, points, total",
  ),
  nose: splitKeys("nose, nose score, nose note, nose notes, aroma, smell"),
  palate: splitKeys("palate, palate score, palate note, palate notes, taste"),
  finish: splitKeys(
    "finish, finish score, finish note, finish notes, aftertaste",
  ),
  flavors: splitKeys(
    "flavors, flavours, flavor, flavour, flavor profiles, flavor profile, descriptors",
  ),
  tags: splitKeys(
    "tags, tag, style, beer type, beer style, wine type, serving type",
  ),
  occasion: splitKeys("occasion, event"),
  location: splitKeys(
    "location, venue name, venue, place, where, scan review location, bin, rack, shelf, storage",
  ),
  date: [
    ...TASTING_DATE_KEYS,
    ...PURCHASE_DATE_KEYS,
    ...splitKeys("date, created at, when, timestamp"),
  ],
  quantity: QUANTITY_KEYS,
  notes:
    splitKeys(`notes, note, tasting notes, tasting note, my notes, comment, comments, review, your review,
    personal note, consumption note, bottle note, remarks`),
};

/** The headers that are left out by default, by the reason shown for them. */
export const OMITTED_HEADER_PATTERNS = {
  "An average or the community’s, not your own":
    /average|avg|global|community|critic|^(ct|cscore|cnotes)$/,
  "Links are not imported": /url$|^link|link$|image|photo/,
  "Shops are not imported":
    /^(store|storename|shop|vendor|retailer|merchant|purchasevenue)$/,
  "Only the other app uses it":
    /^(id|bid|iwine|inote|iconsumed|barcode|pending|cellarcount|wishlisteddate|taggedfriends|total(toasts|comments)|(checkin|brewery|beer|wine)id|venue(lat|lng))$/,
};

/** Words that name a category, in a header or as a value. */
const CATEGORY_KEYS: Record<DrinkCategory, string[]> = {
  wine: splitKeys("wine, wines, wine name, winery, iwine"),
  spirit: splitKeys(
    "spirit, spirits, spirit name, whisky, whiskey, whisky name, whiskey name, bourbon, rum, gin, tequila, mezcal, brandy, vodka, distillery, distiller",
  ),
  beer: splitKeys("beer, beers, beer name, brewery, brewery name, brewer"),
  cocktail: splitKeys("cocktail, cocktails, cocktail name"),
};

export function findCategory(text: string): DrinkCategory | undefined {
  const key = getHeaderKey(text);
  return DRINK_CATEGORIES.find((category) =>
    CATEGORY_KEYS[category].includes(key),
  );
}

const KNOWN_KEYS = new Set(Object.values(HEADER_KEYS).flat());

export function isKnownHeader(header: string): boolean {
  return KNOWN_KEYS.has(getHeaderKey(header));
}
