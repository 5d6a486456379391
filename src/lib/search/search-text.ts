import { DRINK_FIELDS, type DrinkField } from "@/lib/drink/drink-fields";
import { listGlasses, summarizeEntry, type Tasting } from "@/lib/drink/tasting";
import { foldText } from "@/lib/fold-text";
import { memoizeByObject } from "@/lib/memoize";
import type { Entry } from "@/lib/types";

/** The label of each searched field in a result; null for a field that is not searched. */
const DRINK_FIELD_LABELS: Record<DrinkField, string | null> = {
  name: "Name",
  producer: "Producer",
  year: "Year",
  nose: null,
  noseNote: "Nose",
  palate: null,
  palateNote: "Palate",
  finish: null,
  finishNote: "Finish",
  abv: null,
};

const ENTRY_FIELD_LABELS = {
  flavors: "Flavor",
  tags: "Tag",
  occasion: "Occasion",
  location: "Location",
};
const ENTRY_FIELDS = Object.keys(
  ENTRY_FIELD_LABELS,
) as (keyof typeof ENTRY_FIELD_LABELS)[];

export type SearchValue = { field: keyof Entry; label: string; text: string };

/** A glass's own searched values, or an entry's without those of its glasses. */
export function listSearchValues(tasting: Tasting): SearchValue[] {
  const isGlass = tasting.glassNumber !== null;
  const values: SearchValue[] = [];
  function addValue(
    field: keyof Entry,
    label: string | null,
    value: string | number | null,
  ) {
    if (label && value) values.push({ field, label, text: String(value) });
  }

  for (const field of DRINK_FIELDS) {
    const isAutomaticName = field === "name" && isGlass && !tasting.isDrink;
    if (!isAutomaticName)
      addValue(field, DRINK_FIELD_LABELS[field], tasting[field]);
  }
  for (const field of isGlass ? [] : ENTRY_FIELDS) {
    for (const text of [tasting.entry[field]].flat())
      addValue(field, ENTRY_FIELD_LABELS[field], text);
  }
  addValue("notes", "Notes", tasting.notes);
  return values;
}

/** Years are separate, because only a whole term matches one. */
type SearchText = { tasting: Tasting; foldedText: string; years: string[] };

// Terms contain no whitespace, so none matches across two joined values.
const VALUE_SEPARATOR = "\n";

function createSearchText(tasting: Tasting): SearchText {
  return {
    tasting,
    foldedText: foldText(
      listSearchValues(tasting)
        .map(({ field, text }) => (field === "year" ? "" : text))
        .join(VALUE_SEPARATOR),
    ),
    years: tasting.year === null ? [] : [String(tasting.year)],
  };
}

/** The text of an entry and all of its glasses, and its parts. */
export type EntrySearchText = SearchText & {
  ownText: SearchText;
  glassTexts: SearchText[];
};

export const getSearchText = memoizeByObject(
  (entry: Entry): EntrySearchText => {
    const ownText = createSearchText(summarizeEntry(entry));
    const glassTexts = listGlasses(entry).map(createSearchText);
    const texts = [ownText, ...glassTexts];
    return {
      tasting: ownText.tasting,
      foldedText: texts
        .map(({ foldedText }) => foldedText)
        .join(VALUE_SEPARATOR),
      years: texts.flatMap(({ years }) => years),
      ownText,
      glassTexts,
    };
  },
);

export function containsTerm(
  { foldedText, years }: SearchText,
  term: string,
): boolean {
  return foldedText.includes(term) || years.includes(term);
}
