import { mapValues } from "es-toolkit/object";
import { EMPTY_DRINK } from "@/lib/drink/drink-fields";
import {
  createEntryValues,
  createId,
  createItemValues,
  createWordList,
} from "./factories";

// Each choice is [what the user enters, what must be stored].
const LINES = [
  ["", null],
  [" Casa  Brava ", "Casa Brava"],
  ["=O'Hara; --", "=O'Hara; --"],
];
const SCORES = [null, 0, 7.5, 10].map((score) => [score, score]);

function listNoteChoices(label) {
  return [
    ["", ""],
    [` ${label}\n"酒🍷" `, `${label}\n"酒🍷"`],
  ];
}

function listWordChoices(word) {
  return [
    [createWordList(""), []],
    [createWordList(" Rosé", [word]), [word, "rosé"]],
  ];
}

const FLIGHT_CHOICES = {
  producer: LINES,
  year: [
    ["", null],
    ["NV", null],
    ["2019", 2019],
  ],
};
const DRINK_CHOICES = {
  ...FLIGHT_CHOICES,
  abv: [
    ["", null],
    ["0", 0],
    ["13,5 %", 13.5],
  ],
  nose: SCORES,
  palate: SCORES,
  finish: SCORES,
  noseNote: listNoteChoices("nose"),
  palateNote: listNoteChoices("palate"),
  finishNote: listNoteChoices("finish"),
};
const ENTRY_CHOICES = {
  flavors: listWordChoices("oak"),
  tags: listWordChoices("red"),
  notes: listNoteChoices("notes"),
  occasion: LINES,
  location: LINES,
  tastedOn: ["2026-01-01", "2027-01-07"].map((date) => [date, date]),
};
const FLIGHT_CATEGORIES = [null, "wine"].map((category) => [
  category,
  category,
]);

function pickFields(choicesByField, pickItem) {
  const choices = mapValues(choicesByField, pickItem);
  return {
    values: mapValues(choices, ([value]) => value),
    expected: mapValues(choices, ([, value]) => value),
  };
}

/** Random editor values for every field, and the content that saving them must store. */
export function createEntryInput(entryId, name, pickItem) {
  const items = Array.from({ length: pickItem([0, 0, 1, 4]) }, (_, index) => {
    const identity = { id: createId(), position: 2 * index + 1 };
    const { values, expected } = pickFields(
      {
        ...DRINK_CHOICES,
        note: listNoteChoices("glass"),
        name: [
          ["", `Glass ${identity.position}`],
          ["Fino", "Fino"],
        ],
      },
      pickItem,
    );
    return {
      values: createItemValues({ ...identity, ...values }),
      expected: { ...identity, entryId, ...expected },
    };
  });
  const isFlight = items.length > 0;
  const category = isFlight ? "flight" : "beer";
  const { values, expected } = pickFields(
    {
      ...ENTRY_CHOICES,
      ...(isFlight
        ? { ...FLIGHT_CHOICES, flightCategory: FLIGHT_CATEGORIES }
        : DRINK_CHOICES),
    },
    pickItem,
  );

  return {
    // A flight's own palate score must not be stored.
    values: createEntryValues({
      palate: 9.5,
      ...values,
      name,
      category,
      flightItems: items.map((item) => item.values),
    }),
    expected: {
      ...EMPTY_DRINK,
      flightCategory: null,
      bottleId: null,
      ...expected,
      category,
      name: name || (isFlight ? `Flight of ${items.length}` : ""),
      flightItems: items.map((item) => item.expected),
    },
  };
}
