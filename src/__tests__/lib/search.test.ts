import * as fc from "fast-check";
import { summarizeEntry } from "@/lib/drink/tasting";
import { foldText } from "@/lib/fold-text";
import { filterEntries, parseQuery } from "@/lib/search/entry-search";
import { findFieldMatches } from "@/lib/search/field-matches";
import { listMatchLines } from "@/lib/search/match-lines";
import { addRecentSearch } from "@/lib/search/recent-searches";
import searchCases from "../fixtures/search-cases.json";
import { createEntry, createFlight, textArbitrary } from "../helpers/factories";

function listHighlights(matches) {
  return matches.flatMap(({ text, ranges }) =>
    ranges.map(({ start, end }) => text.slice(start, end)),
  );
}

function findEntryMatches(entry, terms) {
  return findFieldMatches(summarizeEntry(entry), terms);
}

const flightCase = {
  entry: createFlight([{ name: "Fino", note: "Salty" }]),
  query: "salt fino",
  expectedMatch: true,
  expectedHighlights: ["Fino", "Salt"],
};
const cyrillicCase = {
  entry: { name: "Йод" },
  query: "иод",
  expectedMatch: false,
  expectedHighlights: [],
};

describe("entry search", () => {
  it.each([...searchCases, flightCase, cyrillicCase])(
    "searches $entry.name for $query",
    ({ entry, query, expectedMatch, expectedHighlights }) => {
      const terms = parseQuery(query);
      const entries = [createEntry(entry)];
      // Key by key, so that each query can narrow the previous one's matches.
      for (let keyCount = 1; keyCount < query.length; keyCount++)
        filterEntries(entries, parseQuery(query.slice(0, keyCount)));
      const results = filterEntries(entries, terms);
      expect(results).toHaveLength(Number(expectedMatch));
      expect(
        listHighlights(
          results.flatMap((result) => findEntryMatches(result, terms)),
        ),
      ).toEqual(expectedHighlights);
    },
  );

  it.each(["name", "producer", "noseNote", "palateNote", "finishNote"])(
    "searches the %s of an entry and of a glass",
    (field) => {
      const entries = [
        createEntry({ [field]: "Petrol" }),
        createFlight([{ [field]: "Petrol" }]),
        createFlight([{}]),
      ];

      expect(filterEntries(entries, ["petrol"])).toEqual(entries.slice(0, 2));
      expect(filterEntries(entries, ["glass"])).toEqual([]);
    },
  );

  it("selects an entry exactly when Fuse matches it, and each highlight contains the term", () => {
    fc.assert(
      fc.property(
        textArbitrary,
        textArbitrary,
        textArbitrary,
        fc.boolean(),
        (name, notes, query, isEmbedded) => {
          const entry = createEntry({
            name,
            notes: isEmbedded ? notes + query + name : notes,
          });
          for (const term of parseQuery(query)) {
            const highlights = listHighlights(findEntryMatches(entry, [term]));
            expect(highlights.length > 0).toBe(
              filterEntries([entry], [term]).length > 0,
            );
            expect(highlights.length).toBeGreaterThanOrEqual(
              Number(isEmbedded),
            );
            for (const highlight of highlights)
              expect(foldText(highlight)).toContain(term);
          }
        },
      ),
      { numRuns: 2_000 },
    );
  });

  it("gives results that do not depend on earlier queries", () => {
    const shortText = fc.string({
      unit: fc.constantFrom(..."ab "),
      maxLength: 4,
    });
    fc.assert(
      fc.property(
        fc.array(shortText),
        fc.array(shortText),
        (names, queries) => {
          const entries = names.map((name) => createEntry({ name }));
          for (const terms of queries.map(parseQuery)) {
            expect(filterEntries(entries, terms)).toEqual(
              entries.filter(({ name }) =>
                terms.every((term) => name.includes(term)),
              ),
            );
          }
        },
      ),
    );
  });

  it("excerpts notes near the match without splitting a character", () => {
    fc.assert(
      fc.property(textArbitrary, fc.nat(40), (padding, repeatCount) => {
        const entry = createEntry({
          notes: [
            padding.repeat(repeatCount),
            "Petrol",
            padding.repeat(40),
          ].join(""),
        });
        const lines = listMatchLines(findEntryMatches(entry, ["petrol"]));
        expect(listHighlights(lines)).toEqual(["Petrol"]);
        expect(lines[0].ranges[0].start).toBeLessThan(30);
        expect(lines[0].text.isWellFormed()).toBe(true);
      }),
    );
  });
});

describe("addRecentSearch", () => {
  it("keeps the latest ten, without blanks or repeats", () => {
    const queries = [..."abcdefghij", "Rosé", " ", "c", " ROSE "];
    expect(queries.reduce(addRecentSearch, [])).toEqual([
      "ROSE",
      ..."cjihgfedb",
    ]);
  });
});
