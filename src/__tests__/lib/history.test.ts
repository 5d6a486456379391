import * as fc from "fast-check";
import { DRINK_CATEGORIES } from "@/lib/categories";
import { summarizeEntry } from "@/lib/drink/tasting";
import { suggestDrinks } from "@/lib/history/drink-suggestions";
import { findOtherTastings } from "@/lib/history/drink-tastings";
import {
  EMPTY_HISTORY_INDEX,
  updateHistoryIndex,
} from "@/lib/history/history-index";
import {
  findTopTags,
  rankWords,
  suggestFieldValues,
  suggestWords,
} from "@/lib/history/value-suggestions";
import { getVocabulary } from "@/lib/history/vocabulary";
import { groupByFamily } from "@/lib/history/word-families";
import { compareEntries } from "@/lib/ordering";
import { generateEntries } from "../../../dev/generate-entries";
import {
  createEntry,
  createFlight,
  createWordList,
  START_TIME,
} from "../helpers/factories";

/** Later items are more recent, because ids increase. */
function buildIndex(entryFields) {
  return updateHistoryIndex(
    EMPTY_HISTORY_INDEX,
    entryFields.map(createEntry).sort(compareEntries),
  );
}

function listSuggestions(index, name, producer = "", bottles = []) {
  return suggestDrinks(index, bottles, { name, producer });
}

describe("suggestions", () => {
  it("offers five distinct drinks, word-prefix matches and recent ones first", () => {
    const names = [
      "Ambrose",
      "Rosé Sec",
      "Côte-Rosé",
      "Prosecco",
      "ROSE SEC",
      "Stout",
      "Primrose",
      "Melrose",
    ];
    const index = buildIndex(names.map((name) => ({ name })));
    expect(listSuggestions(index, " Rose").map(({ name }) => name)).toEqual([
      "ROSE SEC",
      "Côte-Rosé",
      "Melrose",
      "Primrose",
      "Prosecco",
    ]);
  });

  it.each([
    ["pale sierra", ""],
    ["sierra", ""],
    ["pale", "Sier"],
  ])(
    "finds the oldest of seven equal names from name %j and producer %j",
    (name, producer) => {
      const index = buildIndex(
        ["Sierra", ..."BCDFGH"].map((producer) => ({
          name: "Pale Ale",
          producer,
        })),
      );

      expect(listSuggestions(index, name, producer)[0].producer).toBe("Sierra");
    },
  );

  it("offers named glasses and bottles in stock with their last score, and no unnamed glass", () => {
    const index = buildIndex([
      createFlight(
        [{ name: "Glassworks Fino", nose: 8, abv: 15 }, { nose: 9 }],
        { flightCategory: "wine" },
      ),
    ]);
    const bottles = [0, 2].map((quantity) => ({
      id: `stock-${quantity}`,
      name: "Glassworks Fino",
      category: "wine",
      producer: null,
      vintage: 2020,
      quantity,
    }));

    expect(listSuggestions(index, "glass", "", bottles)).toMatchObject([
      {
        name: "Glassworks Fino",
        category: "wine",
        abv: 15,
        lastScore: 8,
        bottleId: null,
      },
      { year: 2020, lastScore: 8, bottleId: "stock-2" },
    ]);
  });

  it("treats different known categories as different drinks", () => {
    const wine = createEntry({ name: "Reserve" });
    const index = buildIndex([
      wine,
      { name: "Reserve", category: "beer" },
      createFlight([{ name: "Reserve" }]),
    ]);

    expect(
      listSuggestions(index, "res").map(({ category }) => category),
    ).toEqual(["beer", "wine"]);
    expect(findOtherTastings(index, summarizeEntry(wine))).toMatchObject([
      { glassNumber: 1 },
    ]);
  });

  it("takes nothing from examples, and no drink from a flight's title", () => {
    const index = buildIndex([
      { isExample: true, producer: "Casa", flavors: ["zzz"] },
      { category: "flight" },
    ]);
    expect(listSuggestions(index, "barolo")).toEqual([]);
    expect(suggestFieldValues(index, "producer", "")).toEqual([]);
    expect(
      suggestWords(rankWords(index, "flavors", "wine"), createWordList("zzz")),
    ).toEqual([]);
  });

  it("lists recent occasions once each", () => {
    const index = buildIndex(
      ["Fête", "Dinner", "fete"].map((occasion) => ({ occasion })),
    );
    expect(suggestFieldValues(index, "occasion", "")).toEqual([
      "fete",
      "Dinner",
    ]);
  });

  it("ranks a drink's flavors, then the category's most used, then the vocabulary", () => {
    const index = buildIndex([
      { flavors: ["tar", "fig"] },
      { flavors: ["tar"] },
      { category: "beer", flavors: ["yuzu"] },
    ]);
    const candidates = rankWords(index, "flavors", "wine", ["truffle"]);
    expect(
      suggestWords(candidates, createWordList("", ["cherry"])).slice(0, 4),
    ).toEqual(["truffle", "tar", "fig", "blackberry"]);
    expect(suggestWords(candidates, createWordList("YÚ"))).toEqual(["yuzu"]);
  });

  it("finds other tastings by name and producer, ignoring case and accents", () => {
    const entry = createEntry({ name: "Rosé", producer: "Casa" });
    const index = buildIndex([
      entry,
      { name: "ROSE", producer: "casa", year: 2020 },
      { name: "Rosé", producer: "Other" },
    ]);
    expect(findOtherTastings(index, summarizeEntry(entry))).toMatchObject([
      { year: 2020 },
    ]);
  });

  it("orders top tags by use", () => {
    expect(
      findTopTags(
        buildIndex([
          { tags: ["red", "dry"] },
          { tags: ["dry"], isExample: true },
        ]),
      ),
    ).toEqual(["dry", "red"]);
  });
});

describe("history index", () => {
  it("equals a rebuilt index after any sequence of saves and deletions", () => {
    const entries = generateEntries(30, "history", START_TIME);

    fc.assert(
      fc.property(
        fc.array(
          fc.tuple(
            fc.constantFrom(..."abcde"),
            fc.option(fc.constantFrom(...entries)),
          ),
          { minLength: 12 },
        ),
        (changes) => {
          const indices = [EMPTY_HISTORY_INDEX];
          for (const [id, entry] of changes) {
            const nextEntries = indices
              .at(-1)
              .entries.filter((other) => other.id !== id)
              .concat(entry ? { ...entry, id } : []);
            indices.push(
              updateHistoryIndex(
                indices.at(-1),
                nextEntries.sort(compareEntries),
              ),
            );
          }

          // Comparing every index afterwards also shows that no update mutated its input.
          for (const index of indices)
            expect(index).toEqual(
              updateHistoryIndex(EMPTY_HISTORY_INDEX, index.entries),
            );
        },
      ),
    );
  });
});

describe.each(["flavors", "tags"])("%s vocabulary", (field) => {
  it.each(DRINK_CATEGORIES)(
    "has 40 distinct words for %s, all offered for a flight",
    (category) => {
      const words = getVocabulary(field, category);
      expect(new Set(words).size).toBe(40);
      expect(getVocabulary(field, null)).toEqual(expect.arrayContaining(words));
    },
  );
});

it.each(["flavors", "tags"])(
  "puts every bundled word of %s in a family",
  (field) => {
    const words = getVocabulary(field, null);
    const [ownFamily, ...families] = groupByFamily(field, [...words, "yuzu"]);

    expect(ownFamily).toEqual({ name: "Your words", words: ["yuzu"] });
    expect(families.flatMap((family) => family.words).sort()).toEqual(
      [...words].sort(),
    );
  },
);
