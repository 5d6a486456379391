import * as fc from "fast-check";
import { EMPTY_DRINK } from "@/lib/drink/drink-fields";
import { getGlassName } from "@/lib/drink/tasting";
import {
  createEntryFormValues,
  getEntryFormSchema,
} from "@/lib/form/entry-form";
import { createEmptyFlightItem } from "@/lib/form/flight-form";
import { createBottleFormValues } from "@/lib/schemas/bottle";

export const START_TIME = new Date(2027, 0, 7, 20, 30);

let idCount = 0;

export function createId() {
  return `id-${String(++idCount).padStart(8, "0")}`;
}

export function createEntryValues(overrides = {}) {
  return {
    ...createEntryFormValues(
      { category: "wine", name: "Barolo", tastedOn: "2027-01-07" },
      createId,
    ),
    ...overrides,
  };
}

export function createItemValues(overrides = {}, index = 0) {
  return { ...createEmptyFlightItem(createId(), index + 1), ...overrides };
}

export function createBottleValues(overrides = {}) {
  return { ...createBottleFormValues(undefined), name: "Barolo", ...overrides };
}

export function createWordList(pendingText, words = []) {
  return { words, pendingText };
}

const defaultContent =
  getEntryFormSchema(START_TIME).parse(createEntryValues());

export function createEntry(overrides = {}) {
  const timestamp = START_TIME.toISOString();
  return {
    ...defaultContent,
    id: createId(),
    isExample: false,
    createdAt: timestamp,
    updatedAt: timestamp,
    ...overrides,
  };
}

export function createFlight(itemOverrides, overrides = {}) {
  const flight = createEntry({
    category: "flight",
    name: "Club flight",
    ...overrides,
  });
  flight.flightItems = itemOverrides.map((item, index) => ({
    ...EMPTY_DRINK,
    id: createId(),
    entryId: flight.id,
    position: index + 1,
    name: getGlassName(index + 1),
    note: "",
    ...item,
  }));
  return flight;
}

export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve) => (deferred.resolve = resolve));
  return deferred;
}

const scoreArbitrary = fc.option(
  fc.integer({ min: 0, max: 20 }).map((halfCount) => halfCount / 2),
);

export const SCORE_ARBITRARIES = {
  nose: scoreArbitrary,
  palate: scoreArbitrary,
  finish: scoreArbitrary,
};

const SPECIAL_UNITS = [
  ..."aesS ,;\"'\r\n\t=+-@|!^$\\%_ßÆøİıΣςй’“é酒ビ막🍷",
  "o\u0302",
  "👩‍🌾",
];

/** Dense in the characters that are special to CSV, SQL, Fuse or folding. */
export const textArbitrary = fc.string({
  unit: fc.constantFrom(...SPECIAL_UNITS),
  maxLength: 16,
});
