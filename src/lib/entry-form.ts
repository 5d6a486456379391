import type { EntryCategory } from "./categories";
import {
  createFlightItemValues,
  dropTrailingEmptyItems,
  hasItemContent,
  type FlightItemValues,
} from "./flight-form";
import { hasAnyScore, UNSET_SCORES, type Scores } from "./scores";
import type { Bottle, Entry } from "./types";
import type { WordListValue } from "./word-list";

/** The editor's fields as typed, valid or not. Drafts store this shape as JSON. */
export type EntryFormValues = Scores & {
  category: EntryCategory;
  name: string;
  producer: string;
  year: string;
  flightItems: FlightItemValues[];
  flavors: WordListValue;
  notes: string;
  tags: WordListValue;
  occasion: string;
  location: string;
  tastedOn: string;
  bottleId: string | null;
};

export type EntryDraft = {
  entryId: string;
  values: EntryFormValues;
  updatedAt: string;
};

/** The fields that an editor opens with; the others start empty. */
export type EntryPrefill = Partial<Entry> &
  Pick<Entry, "category" | "tastedOn">;

export function createEntryFormValues(
  prefill: EntryPrefill,
  createId: () => string,
): EntryFormValues {
  return {
    category: prefill.category,
    name: prefill.name ?? "",
    producer: prefill.producer ?? "",
    year: String(prefill.year ?? ""),
    nose: prefill.nose ?? null,
    palate: prefill.palate ?? null,
    finish: prefill.finish ?? null,
    flightItems: createFlightItemValues(prefill.flightItems ?? [], createId),
    flavors: { words: prefill.flavors ?? [], pendingText: "" },
    notes: prefill.notes ?? "",
    tags: { words: prefill.tags ?? [], pendingText: "" },
    occasion: prefill.occasion ?? "",
    location: prefill.location ?? "",
    tastedOn: prefill.tastedOn,
    bottleId: prefill.bottleId ?? null,
  };
}

export function createDuplicatePrefill(
  entry: Entry,
  today: string,
  createId: () => string,
): EntryPrefill {
  const flightItems = entry.flightItems.map((item) => ({
    ...item,
    id: createId(),
  }));
  return { ...entry, flightItems, tastedOn: today, bottleId: null };
}

/** What "Save and add another" carries over from the saved entry. */
export function createNextEntryPrefill({
  category,
  tastedOn,
  occasion,
  location,
}: Entry): EntryPrefill {
  return { category, tastedOn, occasion, location };
}

export function createBottlePrefill(
  { id, category, name, producer, vintage }: Bottle,
  today: string,
): EntryPrefill {
  return {
    category,
    name,
    producer,
    year: vintage,
    bottleId: id,
    tastedOn: today,
  };
}

/** Removes what the category does not store: a flight's own scores, or a drink's flight items. */
export function dropInactiveValues(values: EntryFormValues): EntryFormValues {
  return values.category === "flight"
    ? {
        ...values,
        ...UNSET_SCORES,
        flightItems: dropTrailingEmptyItems(values.flightItems),
      }
    : { ...values, flightItems: [] };
}

/** Whether dropInactiveValues would remove something that the user entered. */
export function hasInactiveValues(values: EntryFormValues): boolean {
  return values.category === "flight"
    ? hasAnyScore(values)
    : values.flightItems.some(hasItemContent);
}
