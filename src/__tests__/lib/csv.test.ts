import { parse } from "csv-parse/sync";
import * as fc from "fast-check";
import { createExportTables } from "@/lib/csv/export-tables";
import { computeEntryScore, computeOverallScore } from "@/lib/scores";
import {
  createEntry,
  SCORE_ARBITRARIES,
  textArbitrary,
} from "../helpers/factories";

function encodeJournal(journal) {
  const tables = createExportTables(
    { entries: [], bottles: [], collections: [], ...journal },
    "2027-01-07",
  );
  return Promise.all(tables.map((table) => table.encodeContent(() => {})));
}

function parseRecords(content) {
  return parse(content, {
    bom: true,
    columns: true,
    record_delimiter: "\r\n",
    cast: (text) => text.replace(/^'/, ""),
  });
}

function toExpectedRecord(fields) {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [
      name,
      [value].flat().join("; "),
    ]),
  );
}

describe("CSV export", () => {
  it("is read back field for field by an independent parser", async () => {
    const textFields = {
      name: textArbitrary,
      producer: fc.option(textArbitrary),
      location: fc.option(textArbitrary),
      notes: textArbitrary,
    };
    const drinkFields = {
      ...SCORE_ARBITRARIES,
      year: fc.option(fc.nat(2028)),
      abv: fc.option(fc.nat(10_000).map((hundredths) => hundredths / 100)),
      noseNote: textArbitrary,
      palateNote: textArbitrary,
      finishNote: textArbitrary,
    };
    const itemArbitrary = fc.record({
      entryId: fc.uuid(),
      position: fc.nat(50),
      name: textArbitrary,
      id: fc.uuid(),
      producer: fc.option(textArbitrary),
      note: textArbitrary,
      ...drinkFields,
    });
    const entryArbitrary = fc
      .record({
        ...textFields,
        ...drinkFields,
        flightCategory: fc.constantFrom("beer", null),
        category: fc.constantFrom("wine", "flight"),
        occasion: fc.option(textArbitrary),
        flavors: fc.array(textArbitrary),
        tags: fc.array(textArbitrary),
        isExample: fc.boolean(),
        flightItems: fc.array(itemArbitrary, { maxLength: 3 }),
      })
      .map(createEntry);
    const bottleArbitrary = fc.record({
      ...textFields,
      id: fc.uuid(),
      category: fc.constant("beer"),
      vintage: fc.option(fc.nat(2028)),
      quantity: fc.nat(999),
      acquiredOn: fc.option(fc.constant("2026-05-01")),
      createdAt: fc.constant("2026-05-01T10:00:00.000Z"),
    });

    await fc.assert(
      fc.asyncProperty(
        fc.array(entryArbitrary),
        fc.array(bottleArbitrary),
        textArbitrary,
        async (entries, bottles, collectionName) => {
          const collections = [collectionName, "Trip"].map((name) => ({
            name,
            entryIds: [entries[0]?.id],
          }));
          const expectedEntries = entries.map(
            ({ flightItems, ...fields }, index) => ({
              ...fields,
              overallScore: computeEntryScore({
                ...fields,
                flightItems,
              })?.toFixed(1),
              collections: index === 0 ? [collectionName, "Trip"] : [],
              collectionsJson: JSON.stringify(
                index === 0 ? [collectionName, "Trip"] : [],
              ),
            }),
          );
          const expectedItems = entries
            .flatMap(({ flightItems }) => flightItems)
            .map((item) => ({
              ...item,
              overallScore: computeOverallScore(item)?.toFixed(1),
            }));

          const contents = await encodeJournal({
            entries,
            bottles,
            collections,
          });
          expect(contents.map(parseRecords)).toEqual(
            [expectedEntries, expectedItems, bottles].map((rows) =>
              rows.map(toExpectedRecord),
            ),
          );
        },
      ),
    );
  });

  it.each(["=1+1", "- lemon zest", "+44", "@home", "'96", "\tx", "\rx"])(
    "keeps the note %j as text in a spreadsheet",
    async (notes) => {
      const [content] = await encodeJournal({
        entries: [createEntry({ notes, nose: 0 })],
      });
      expect(parse(content, { bom: true, columns: true })).toMatchObject([
        { notes: `'${notes}`, nose: "0", palate: "" },
      ]);
    },
  );

  it("writes a byte order mark and a CRLF header for an empty table", async () => {
    const [, content] = await encodeJournal({});
    expect(content).toBe(
      "\ufeffid,entryId,position,name,nose,palate,finish,overallScore,note,producer,year,abv,noseNote,palateNote,finishNote\r\n",
    );
  });

  it("keeps the 1.0 entry columns first, in their order", async () => {
    const [content] = await encodeJournal({});

    expect(content).toContain(
      "\ufeffid,category,name,producer,year,nose,palate,finish,overallScore,flavors,tags,occasion,location,notes,tastedOn,bottleId,collections,isExample,createdAt,updatedAt,",
    );
  });
});
