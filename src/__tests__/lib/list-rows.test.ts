import * as fc from "fast-check";
import { ENTRY_CATEGORIES } from "@/lib/categories";
import { listGlasses } from "@/lib/drink/tasting";
import { parseQuery } from "@/lib/search/entry-search";
import { listRows, summarizeRows } from "@/lib/search/list-rows";
import { generateEntries } from "../../../dev/generate-entries";
import { createEntry, createFlight, START_TIME } from "../helpers/factories";

const entries = [
  createFlight(
    [
      { name: "Barolo", producer: "Casa", year: 2019, nose: 9 },
      { name: "Fino", producer: "Bodega", nose: 6 },
      {},
    ],
    {
      name: "Reds and sherries",
      producer: "Club",
      flightCategory: "wine",
      occasion: "Fête",
    },
  ),
  createEntry({
    name: "Negroni",
    category: "cocktail",
    tags: ["stirred"],
    nose: 7,
    location: "Lisbon",
  }),
  createEntry({
    name: "Rioja",
    producer: "CASA",
    tags: ["red"],
    flavors: ["oak"],
    occasion: "fete",
    nose: 8,
  }),
  createFlight([], { name: "Cancelled" }),
];

function queryRows({ query = "", order = "newest", ...filters }) {
  return listRows(entries, { filters, terms: parseQuery(query), order });
}

it.each([
  [
    {},
    ["Reds and sherries", "Negroni", "Rioja", "Cancelled"],
    "6 tastings · average 7.5",
  ],
  [
    { order: "highest" },
    ["Barolo", "Rioja", "Negroni", "Fino", "Glass 3", "Cancelled"],
    "6 tastings · average 7.5",
  ],
  [{ query: "barolo 2019" }, ["Barolo"], "1 tasting · average 9.0"],
  [{ query: "fino fete" }, ["Fino"], "1 tasting · average 6.0"],
  [{ query: "sherries" }, ["Reds and sherries"], "3 tastings · average 7.5"],
  [{ query: "barolo fino" }, ["Reds and sherries"], "3 tastings · average 7.5"],
  [
    { category: "wine" },
    ["Barolo", "Fino", "Glass 3", "Rioja"],
    "4 tastings · average 7.7",
  ],
  [
    { category: "flight", order: "highest" },
    ["Reds and sherries", "Cancelled"],
    "4 tastings · average 7.5",
  ],
  [
    { category: "flight", query: "fino" },
    ["Reds and sherries"],
    "3 tastings · average 7.5",
  ],
  [{ producer: "Casa" }, ["Barolo", "Rioja"], "2 tastings · average 8.5"],
  [{ producer: "Casa", query: "fino" }, [], "0 tastings"],
  [{ producer: "Club" }, ["Reds and sherries"], "3 tastings · average 7.5"],
  [{ tags: "red" }, ["Rioja"], "1 tasting · average 8.0"],
  [{ flavors: "oak" }, ["Rioja"], "1 tasting · average 8.0"],
  [{ location: "Lisbon" }, ["Negroni"], "1 tasting · average 7.0"],
  [
    { occasion: "Fête", order: "highest" },
    ["Barolo", "Rioja", "Fino", "Glass 3"],
    "4 tastings · average 7.7",
  ],
  [{ query: "cancelled" }, ["Cancelled"], "1 tasting"],
])("lists the rows for %j", (query, expectedNames, expectedSummary) => {
  const rows = queryRows(query);

  expect(rows.map(({ name }) => name)).toEqual(expectedNames);
  expect(summarizeRows(rows)).toBe(expectedSummary);
});

it("never lists a flight with its glasses, sorts by score, and summarizes both orders alike", () => {
  const journal = generateEntries(200, "rows", START_TIME);
  const filtersArbitrary = fc.record(
    {
      category: fc.constantFrom(...ENTRY_CATEGORIES),
      producer: fc.constantFrom(
        ...journal
          .flatMap(listGlasses)
          .flatMap(({ producer }) => producer ?? []),
      ),
    },
    { requiredKeys: [] },
  );

  fc.assert(
    fc.property(
      filtersArbitrary,
      fc.subarray(["res", "flight", "oak", "e"]),
      (filters, terms) => {
        const [newestRows, highestRows] = ["newest", "highest"].map((order) =>
          listRows(journal, { filters, terms, order }),
        );
        const scores = highestRows.map(({ score }) => score ?? -1);

        expect(scores).toEqual([...scores].sort((left, right) => right - left));
        expect(summarizeRows(highestRows)).toBe(summarizeRows(newestRows));
        for (const rows of [newestRows, highestRows]) {
          const rowIds = rows.map(({ id }) => id);
          expect(
            rows.filter(
              ({ id, entry }) => id !== entry.id && rowIds.includes(entry.id),
            ),
          ).toEqual([]);
        }
      },
    ),
  );
});
