import * as fc from "fast-check";
import { ENTRY_CATEGORIES } from "@/lib/categories";
import {
  createEntryFormValues,
  getEntryFormSchema,
} from "@/lib/form/entry-form";
import { createBottleFormSchema } from "@/lib/schemas/bottle";
import { commitPendingWords } from "@/lib/word-list";
import {
  createBottleValues,
  createEntryValues,
  createId,
  createItemValues,
  createWordList,
  SCORE_ARBITRARIES,
  START_TIME,
  textArbitrary,
} from "../helpers/factories";

const entrySchema = getEntryFormSchema(START_TIME);
const twentyWords = Array.from({ length: 20 }, (_, index) => `word ${index}`);

describe("entry schema", () => {
  it.each([
    [{ name: " \0 " }, "Enter a name."],
    [{ name: "\u200b" }, "Enter a name."],
    [{ name: "\u2060 \u3164\ufe0f\u00ad" }, "Enter a name."],
    [{ name: "🍷".repeat(121) }, "Use at most 120 characters. This has 121."],
    [{ producer: "a".repeat(121) }, "at most 120"],
    [{ occasion: "a".repeat(121) }, "at most 120"],
    [{ location: "a".repeat(121) }, "at most 120"],
    [{ notes: "a".repeat(10_001) }, "at most 10,000"],
    [{ year: "12" }, "four-digit year"],
    [{ year: "2e03" }, "four-digit year"],
    [{ year: "1799" }, "from 1800 to 2028"],
    [{ year: "2029" }, "from 1800 to 2028"],
    [{ abv: "100.01" }, "ABV from 0 to 100"],
    [{ abv: "12.345" }, "two decimals"],
    [{ abv: "strong" }, "ABV from 0 to 100"],
    [{ abv: "%" }, "ABV from 0 to 100"],
    [{ noseNote: "a".repeat(10_001) }, "at most 10,000"],
    [{ nose: 7.3 }, "steps of 0.5"],
    [{ palate: 10.5 }, "0 to 10"],
    [{ finish: -0.5 }, "0 to 10"],
    [{ tastedOn: "2027-02-30" }, "Choose a date."],
    [{ tags: createWordList("a".repeat(31)) }, "30 characters"],
    [{ flavors: createWordList("oak", twentyWords) }, "up to 20 flavors"],
  ])(
    "rejects invalid value %# with one message under its field",
    (overrides, expectedMessage) => {
      expect(
        entrySchema.safeParse(createEntryValues(overrides)).error.issues,
      ).toMatchObject([
        {
          path: Object.keys(overrides),
          message: expect.stringContaining(expectedMessage),
        },
      ]);
    },
  );

  it.each([
    [{ name: "  Co\u0302te \t Ro\0tie " }, { name: "Côte Rotie" }],
    [{ name: "🍷".repeat(120) }, { name: "🍷".repeat(120) }],
    [{ notes: " a\ud83c\n\nb " }, { notes: "a\ufffd\n\nb" }],
    [{ producer: "  " }, { producer: null }],
    [{ year: " ２０２８ " }, { year: 2028 }],
    [{ year: "NV" }, { year: null }],
    [{ year: " n.v. " }, { year: null }],
    [{ abv: "13,5" }, { abv: 13.5 }],
    [{ abv: "46 %" }, { abv: 46 }],
    [{ abv: "0" }, { abv: 0 }],
    [{ abv: "4.35" }, { abv: 4.35 }],
    [{ year: "1800" }, { year: 1800 }],
    [{ tastedOn: "2027-01-08" }, { tastedOn: "2027-01-08" }],
    [
      { tags: createWordList("SMOKY", ["Smoky", " smoky "]) },
      { tags: ["smoky"] },
    ],
    [
      { flavors: createWordList("cherry, Oak; vanilla\r\nwet  slate、柚子,,") },
      { flavors: ["cherry", "oak", "vanilla", "wet slate", "柚子"] },
    ],
    [
      { flavors: createWordList("WORD 3", twentyWords) },
      { flavors: twentyWords },
    ],
    [
      { category: "flight", nose: 8 },
      { nose: null, flightItems: [] },
    ],
    [
      { flightItems: [createItemValues({ name: "a".repeat(200) })] },
      { flightItems: [] },
    ],
  ])("normalizes typed value %#", (overrides, expected) => {
    expect(entrySchema.parse(createEntryValues(overrides))).toMatchObject(
      expected,
    );
  });

  it("keeps a skipped glass's number and drops only trailing empty placeholders", () => {
    const flightItems = [
      { name: "Fino" },
      {},
      { nose: 0 },
      { name: " ", isPlaceholder: true },
      { isPlaceholder: true },
    ].map(createItemValues);
    expect(
      entrySchema.parse(createEntryValues({ category: "flight", flightItems }))
        .flightItems,
    ).toMatchObject([
      { position: 1, name: "Fino", nose: null },
      { position: 2, name: "Glass 2", nose: null },
      { position: 3, name: "Glass 3", nose: 0 },
    ]);
  });

  it("keeps an added glass that is empty, and titles the flight by its glass count", () => {
    const flightItems = [
      { nose: 5 },
      { isPlaceholder: true },
      { position: 4 },
    ].map(createItemValues);

    expect(
      entrySchema.parse(
        createEntryValues({ category: "flight", name: " ", flightItems }),
      ),
    ).toMatchObject({
      name: "Flight of 3",
      flightItems: [
        { name: "Glass 1" },
        { name: "Glass 2" },
        { name: "Glass 4" },
      ],
    });
  });

  it.each([
    [50, true],
    [51, false],
  ])("given a flight of %i items, succeeds: %s", (itemCount, expected) => {
    const flightItems = Array.from({ length: itemCount }, (_, index) =>
      createItemValues({ nose: 5 }, index),
    );
    expect(
      entrySchema.safeParse(
        createEntryValues({ category: "flight", flightItems }),
      ).success,
    ).toBe(expected);
  });

  it("gives the same content when a saved entry is opened and saved again", () => {
    const itemArbitrary = fc.record(
      {
        name: fc.oneof(textArbitrary, fc.constantFrom("Glass 1", "Glass 2")),
        note: textArbitrary,
        ...SCORE_ARBITRARIES,
      },
      { requiredKeys: [] },
    );
    const valuesArbitrary = fc.record({
      category: fc.constantFrom(...ENTRY_CATEGORIES),
      producer: textArbitrary,
      notes: textArbitrary,
      tags: textArbitrary.map((text) => createWordList(text)),
      flightItems: fc
        .array(itemArbitrary, { maxLength: 3 })
        .map((items) => items.map(createItemValues)),
      ...SCORE_ARBITRARIES,
    });
    fc.assert(
      fc.property(valuesArbitrary, (values) => {
        const content = entrySchema.parse(createEntryValues(values));
        expect(
          entrySchema.parse(createEntryFormValues(content, createId)),
        ).toEqual(content);
      }),
      { numRuns: 500 },
    );
  });
});

describe("commitPendingWords", () => {
  it("adds the words that fit and leaves the others in the field", () => {
    const { value, error } = commitPendingWords(
      createWordList("oak, fig, plum", twentyWords.slice(1)),
      "tags",
    );
    expect(value).toEqual(
      createWordList("fig, plum", [...twentyWords.slice(1), "oak"]),
    );
    expect(error).toContain("up to 20 tags");
  });
});

describe("bottle schema", () => {
  it.each([
    ["0", 0],
    [" 999 ", 999],
    ["１２", 12],
    ["1000", undefined],
    ["-1", undefined],
    ["1.5", undefined],
    ["", undefined],
  ])("parses quantity %j as %s", (quantity, expected) => {
    expect(
      createBottleFormSchema(START_TIME).safeParse(
        createBottleValues({ quantity }),
      ).data?.quantity,
    ).toBe(expected);
  });
});
