import { pick } from "es-toolkit/object";
import { z } from "zod";
import type { DrinkCategory, EntryCategory } from "@/lib/categories";
import { DRINK_FIELDS } from "@/lib/drink/drink-fields";
import { memoizeByYear } from "@/lib/memoize";
import {
  createEntryContentSchema,
  type EntryContent,
} from "@/lib/schemas/entry";
import type { Entry } from "@/lib/types";
import type { WordListValue } from "@/lib/word-list";
import {
  createDrinkValues,
  EMPTY_DRINK_VALUES,
  hasAnyValue,
  parseDrinkValues,
  type DrinkValues,
} from "./drink-form";
import {
  createFlightItemValues,
  dropUnusedPlaceholders,
  getDefaultFlightTitle,
  hasItemContent,
  type FlightItemValues,
} from "./flight-form";

/** What a flight records for each glass and never for itself. */
const GLASS_ONLY_FIELDS = DRINK_FIELDS.filter(
  (field) => !["name", "producer", "year"].includes(field),
);

/** The editor's fields as typed, valid or not. Drafts store this shape as JSON. */
export type EntryFormValues = DrinkValues & {
  category: EntryCategory;
  flightCategory: DrinkCategory | null;
  flightItems: FlightItemValues[];
  flavors: WordListValue;
  notes: string;
  tags: WordListValue;
  occasion: string;
  location: string;
  tastedOn: string;
  bottleId: string | null;
};

/** The fields that an editor opens with; the others start empty. */
export type EntryPrefill = Partial<Entry> &
  Pick<Entry, "category" | "tastedOn">;

export function createEntryFormValues(
  prefill: EntryPrefill,
  createId: () => string,
): EntryFormValues {
  const { name = "", flightItems = [] } = prefill;
  const hasDefaultTitle =
    flightItems.length > 0 &&
    name === getDefaultFlightTitle(flightItems.length);
  return {
    ...createDrinkValues(prefill),
    name: hasDefaultTitle ? "" : name,
    category: prefill.category,
    flightCategory: prefill.flightCategory ?? null,
    flightItems: createFlightItemValues(flightItems, createId),
    flavors: { words: prefill.flavors ?? [], pendingText: "" },
    notes: prefill.notes ?? "",
    tags: { words: prefill.tags ?? [], pendingText: "" },
    occasion: prefill.occasion ?? "",
    location: prefill.location ?? "",
    tastedOn: prefill.tastedOn,
    bottleId: prefill.bottleId ?? null,
  };
}

/** Removes what the category does not store, and gives an untitled flight its default title. */
function dropInactiveValues(values: EntryFormValues): EntryFormValues {
  if (values.category !== "flight")
    return { ...values, flightCategory: null, flightItems: [] };
  const flightItems = dropUnusedPlaceholders(values.flightItems);
  const needsTitle = flightItems.length > 0 && !hasAnyValue(values, ["name"]);
  return {
    ...values,
    ...pick(EMPTY_DRINK_VALUES, GLASS_ONLY_FIELDS),
    name: needsTitle ? getDefaultFlightTitle(flightItems.length) : values.name,
    flightItems,
  };
}

/** Whether dropInactiveValues would remove something that the user entered. */
export function hasInactiveValues(values: EntryFormValues): boolean {
  return values.category === "flight"
    ? hasAnyValue(values, GLASS_ONLY_FIELDS)
    : values.flightItems.some(hasItemContent);
}

function parseEntryValues(values: EntryFormValues): EntryContent {
  const { flavors, tags, flightItems } = values;
  return {
    ...values,
    ...parseDrinkValues(values),
    flavors: [...flavors.words, flavors.pendingText],
    tags: [...tags.words, tags.pendingText],
    flightItems: flightItems.map((item) => ({
      ...item,
      ...parseDrinkValues(item),
    })),
  };
}

/** Validates the editor's values and outputs the entry content to store. */
export const getEntryFormSchema = memoizeByYear((currentTime) =>
  z
    .custom<EntryFormValues>()
    .transform((values) => parseEntryValues(dropInactiveValues(values)))
    .pipe(createEntryContentSchema(currentTime)),
);
