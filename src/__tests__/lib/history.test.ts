import * as fc from "fast-check";
import { DRINK_CATEGORIES } from "@/lib/categories";
import {
  addToHistory,
  createHistoryIndex,
  removeFromHistory,
} from "@/lib/history/history-index";
import {
  findOtherTastings,
  findTopTags,
  rankWordCandidates,
  suggestDrinks,
  suggestFieldValues,
  suggestWords,
} from "@/lib/history/suggestions";
import { getVocabulary } from "@/lib/history/vocabulary";
import { generateEntries } from "../../../dev/generate-entries";
import { createEntry, createWordList, START_TIME } from "../helpers/factories";

/** Later items are more recent, because ids increase. */
function buildIndex(entryFields) {
  const index = createHistoryIndex();
  for (const fields of entryFields) addToHistory(index, createEntry(fields));
  return index;
}

describe("suggestions", () => {
  it("offers four distinct drinks, word-prefix matches and recent ones first", () => {
    const names = [
      "Rosé Sec",
      "Côte-Rosé",
      "Prosecco",
      "ROSE SEC",
      "Stout",
      "Primrose",
      "Melrose",
    ];
    const index = buildIndex(names.map((name) => ({ name })));
    expect(suggestDrinks(index, " Rose").map(({ name }) => name)).toEqual([
      "ROSE SEC",
      "Côte-Rosé",
      "Melrose",
      "Primrose",
    ]);
  });

  it("takes nothing from examples, and no drink from a flight's title", () => {
    const index = buildIndex([
      { isExample: true, producer: "Casa", flavors: ["zzz"] },
      { category: "flight" },
    ]);
    expect(suggestDrinks(index, "barolo")).toEqual([]);
    expect(suggestFieldValues(index, "producer", "")).toEqual([]);
    expect(
      suggestWords(
        rankWordCandidates(index, "flavors", "wine"),
        createWordList("zzz"),
      ),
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
    const candidates = rankWordCandidates(index, "flavors", "wine", [
      "truffle",
    ]);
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
    expect(findOtherTastings(index, entry)).toMatchObject([{ year: 2020 }]);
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
    const getUsedTables = ({ tables }) =>
      Object.fromEntries(
        Object.entries(tables).filter(([, table]) => table.size > 0),
      );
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
          const index = createHistoryIndex();
          for (const [id, entry] of changes) {
            if (entry) addToHistory(index, { ...entry, id });
            else removeFromHistory(index, id);
          }
          const finalEntries = [...new Map(changes)].flatMap(([id, entry]) =>
            entry ? { ...entry, id } : [],
          );
          expect(getUsedTables(index)).toEqual(
            getUsedTables(buildIndex(finalEntries)),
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
      expect(getVocabulary(field, "flight")).toEqual(
        expect.arrayContaining(words),
      );
    },
  );
});
