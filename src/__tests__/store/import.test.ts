import * as fc from "fast-check";
import { readdirSync, readFileSync } from "node:fs";
import { ENTRY_CATEGORIES } from "@/lib/categories";
import { describeAdditions } from "@/lib/import/describe-plan";
import { createEmptyPlan } from "@/lib/import/import-plan";
import { saveBottle } from "@/store/bottles/bottle-thunks";
import {
  deleteCollection,
  saveCollection,
} from "@/store/collections/collection-thunks";
import { selectCollections } from "@/store/collections/collections-slice";
import { saveEntry } from "@/store/entries/entry-thunks";
import { loadExamples } from "@/store/entries/example-thunks";
import { importRecords, undoImport } from "@/store/import/import-thunks";
import { selectJournalRecords } from "@/store/journal/journal-selectors";
import { deleteAllData } from "@/store/journal/journal-thunks";
import expectedJournal from "../fixtures/journal-1.0.json";
import {
  createBottleValues,
  createEntry,
  createEntryValues,
  createItemValues,
  createWordList,
  SCORE_ARBITRARIES,
  textArbitrary,
} from "../helpers/factories";
import {
  createFile,
  describeNotices,
  EMPTY_RECORDS,
  exportFiles,
  importFiles,
  planFiles,
} from "../helpers/import-helpers";
import {
  createTestStore,
  launchStore,
  selectStoredState,
} from "../helpers/test-environment";

const FIXTURE_DIRECTORY = "src/__tests__/fixtures/export-1.0";
const releasedFiles = readdirSync(FIXTURE_DIRECTORY)
  .sort()
  .map((name, index) =>
    createFile(
      readFileSync(`${FIXTURE_DIRECTORY}/${name}`),
      `renamed-${index}`,
    ),
  );
const [bottlesFile, entriesFile, itemsFile] = releasedFiles;

/** The stored records, without what an export does not contain. */
async function readRecords(app) {
  const { entries, bottles, collections } = selectJournalRecords(
    (await launchStore(app)).getState(),
  );
  return {
    entries: entries.filter(({ isExample }) => !isExample),
    bottles,
    collections: Object.fromEntries(
      collections
        .filter(({ entryIds }) => entryIds.length > 0)
        .map(({ name, entryIds }) => [name, new Set(entryIds)]),
    ),
  };
}

let app;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await createTestStore({ isPro: true });
});

it("gets every exported value back from a random journal, and adds nothing the second time", async () => {
  const drinkFields = {
    name: textArbitrary,
    producer: textArbitrary,
    year: fc.constantFrom("", "1800", "2028"),
    abv: fc.constantFrom("", "0", "46.35"),
    ...SCORE_ARBITRARIES,
    noseNote: textArbitrary,
    palateNote: textArbitrary,
    finishNote: textArbitrary,
  };
  const wordListArbitrary = textArbitrary.map((text) => createWordList(text));
  const entryArbitrary = fc.record({
    ...drinkFields,
    category: fc.constantFrom("flight", ...ENTRY_CATEGORIES),
    flightCategory: fc.constantFrom(null, "beer"),
    flightItems: fc
      .array(fc.record({ ...drinkFields, note: textArbitrary }), {
        maxLength: 3,
      })
      .map((items) =>
        items.map((item, index) => createItemValues(item, 2 * index)),
      ),
    flavors: wordListArbitrary,
    tags: wordListArbitrary,
    notes: textArbitrary,
    occasion: textArbitrary,
    location: textArbitrary,
    tastedOn: fc.constantFrom("1799-12-31", "2027-01-07"),
    bottleId: fc.constantFrom(null, "bottle-0", "bottle-1"),
  });
  const bottleArbitrary = fc.record({
    name: textArbitrary,
    producer: textArbitrary,
    location: textArbitrary,
    notes: textArbitrary,
    vintage: drinkFields.year,
    quantity: fc.constantFrom("0", "999"),
    acquiredOn: fc.constantFrom(null, "2020-02-29"),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(entryArbitrary, { minLength: 3 }),
      fc.array(bottleArbitrary, { maxLength: 3 }),
      fc.array(textArbitrary, { maxLength: 4 }),
      async (entries, bottles, collectionNames) => {
        const source = await createTestStore({ isPro: true });
        for (const thunk of [
          loadExamples(),
          ...bottles.map((values, index) =>
            saveBottle(`bottle-${index}`, createBottleValues(values)),
          ),
          ...entries.map((values, index) =>
            saveEntry(`entry-${index % 7}`, createEntryValues(values)),
          ),
          ...collectionNames.map((name, index) =>
            saveCollection(`collection-${index}`, name, `entry-${index % 2}`),
          ),
        ]) {
          source.device.timeMs += 1_001;
          await source.dispatch(thunk);
        }
        const files = (
          await exportFiles(selectJournalRecords(source.getState()))
        ).reverse();
        const target = await createTestStore({ isPro: true });

        await importFiles(target, files);
        expect(await readRecords(target)).toEqual(await readRecords(source));
        expect(
          describeAdditions(
            (await importFiles(target, files, { addsMissingRelations: true }))
              .plan,
          ),
        ).toBe("");
      },
    ),
    { numRuns: 60 },
  );
});

describe("the export of release 1.0", () => {
  it("imports whole, without its example", async () => {
    const { plan } = await importFiles(app, releasedFiles);
    const { entries, bottles, collections } = await readRecords(app);

    expect({ entries, bottles }).toMatchObject({
      entries: expectedJournal.entries.filter(({ isExample }) => !isExample),
      bottles: expectedJournal.bottles,
    });
    expect(collections).toEqual({
      ROSÉ: new Set(["entry-wine", "entry-flight"]),
    });
    expect(describeNotices(plan.omissions)).toEqual([
      "Row 5: An example, which Settings can load",
    ]);
  });

  it("gives each glass its flight's producer and year, as the migration does", async () => {
    const text = Buffer.from(entriesFile.bytes)
      .toString()
      .replace("Sherries,,", "Sherries,Casa,2019");
    const { entries } = await planFiles([createFile(text), itemsFile]);

    expect(entries[0].flightItems).toMatchObject(
      Array(3).fill({ producer: "Casa", year: 2019 }),
    );
  });

  it("asks for the missing files, and a later import adds what was left out", async () => {
    const { plan } = await importFiles(app, [entriesFile]);
    expect(plan.missingTables).toEqual(["flight-items", "bottles"]);
    expect(plan.entries.map(({ id, bottleId }) => [id, bottleId])).toEqual([
      ["entry-spirit", null],
      ["entry-wine", null],
      ["entry-beer", null],
    ]);

    expect((await importFiles(app, releasedFiles)).plan).toMatchObject({
      entries: [{ id: "entry-flight" }],
      links: [],
      missingRelationCount: 1,
    });
    await importFiles(app, releasedFiles, { addsMissingRelations: true });

    const referenceApp = await createTestStore({ isPro: true });
    await importFiles(referenceApp, releasedFiles);
    expect(await readRecords(app)).toEqual(await readRecords(referenceApp));
  });

  it.each([
    ["Fino,8,", "Fino,8.2,"],
    ["Fino,8,", "Fino,"],
  ])(
    "leaves a flight out whole when %s is changed to %s",
    async (text, damagedText) => {
      const plan = await planFiles([
        entriesFile,
        createFile(
          Buffer.from(itemsFile.bytes).toString().replace(text, damagedText),
        ),
      ]);

      expect(plan.entries.map(({ id }) => id)).not.toContain("entry-flight");
      expect(
        plan.omissions
          .filter(({ fileName }) => fileName === entriesFile.name)
          .flatMap(({ rowNumbers }) => rowNumbers),
      ).toContain(2);
    },
  );
});

describe("storing a plan", () => {
  it("stores nothing when any statement fails, and Undo removes exactly what was added", async () => {
    await importFiles(app, [entriesFile]);
    await app.dispatch(
      deleteCollection(selectCollections(app.getState())[0].id),
    );
    const readAll = () => [
      app.database.readAllTables(),
      selectStoredState(app.getState()),
    ];
    const expectedContents = readAll();

    let statementIndex = 0;
    let outcome;
    do {
      expect(readAll()).toEqual(expectedContents);
      app.database.failStatement(statementIndex++);
      outcome = await importFiles(app, releasedFiles, {
        addsMissingRelations: true,
      });
    } while (!outcome.result.ok);
    app.database.failStatement(-1);
    expect(statementIndex).toBeGreaterThan(7);
    expect(outcome.plan).toMatchObject({
      links: [{}],
      collections: [{}],
      members: [{}, {}],
    });

    await app.dispatch(
      undoImport(outcome.plan, selectJournalRecords(app.getState())),
    );
    expect(readAll()).toEqual(expectedContents);
  });

  it("refuses a repeated plan, and an Undo after another write", async () => {
    const { plan } = await importFiles(app, releasedFiles);
    const importedRecords = selectJournalRecords(app.getState());
    await app.dispatch(saveEntry("entry-beer", createEntryValues()));

    expect(await app.dispatch(importRecords(plan, () => {}))).toMatchObject({
      reason: "invalid",
    });
    expect(await app.dispatch(undoImport(plan, importedRecords))).toMatchObject(
      { reason: "invalid" },
    );
  });

  it("validates in the write path", async () => {
    const plan = {
      ...createEmptyPlan(EMPTY_RECORDS),
      entries: [createEntry({ year: 3000 })],
    };

    expect(await app.dispatch(importRecords(plan, () => {}))).toMatchObject({
      reason: "invalid",
    });
  });

  it.each([
    ["a 26th entry", createFile("Wine,Year\nFino,\nCava,")],
    ["bottles", bottlesFile],
  ])("refuses %s without Pro", async (_name, file) => {
    const freeApp = await createTestStore({ entryCount: 24 });

    expect((await importFiles(freeApp, [file])).result).toMatchObject({
      reason: "pro-required",
    });
  });

  it("stores more rows than one statement has parameters for", async () => {
    await importFiles(app, [
      createFile(`Wine,Year\n${"Fino,2019\n".repeat(2_500)}`),
    ]);

    expect(
      app.database.queryRows("select count(*) as entryCount from entries"),
    ).toEqual([{ entryCount: 2_500 }]);
  });
});

it("never fails on random bytes or a damaged table, and stores whatever it plans", async () => {
  const table = createFile(
    'Beer;Date;Rating;Nose;Quantity;Tags\nMild;21.02.2026;4,5;"a;b";1;x\nStout;3 Feb 2026;9/10;7;2;y',
  );
  const editArbitrary = fc.tuple(
    fc.nat(),
    fc.nat(6),
    fc.oneof(
      textArbitrary,
      fc.uint8Array({ maxLength: 2 }),
      fc.constantFrom("__proto__", "flight", "1e99", "\0"),
    ),
  );
  const damagedFilesArbitrary = fc
    .tuple(fc.nat(3), fc.array(editArbitrary, { maxLength: 3 }))
    .map(([fileIndex, edits]) =>
      [...releasedFiles, table].map((file, index) =>
        index !== fileIndex
          ? file
          : createFile(
              edits.reduce(
                (bytes, [offset, deletedCount, insertion]) =>
                  Buffer.concat([
                    bytes.subarray(0, offset % bytes.length),
                    Buffer.from(insertion),
                    bytes.subarray((offset % bytes.length) + deletedCount),
                  ]),
                file.bytes,
              ),
            ),
      ),
    );
  const randomFilesArbitrary = fc
    .uint8Array({ maxLength: 400, size: "max" })
    .map((bytes) => [createFile(bytes)]);
  let storedCount = 0;

  await fc.assert(
    fc.asyncProperty(
      fc.oneof(
        damagedFilesArbitrary,
        damagedFilesArbitrary,
        randomFilesArbitrary,
      ),
      fc.constantFrom("utf-8", "utf-8", "windows-1252", "utf-16le"),
      fc.constantFrom("tastings", "bottles"),
      async (files, encoding, kind) => {
        const plan = await planFiles(files, {
          encoding,
          kind,
          category: "beer",
          ratingScale: 5,
          scoreScale: 10,
          dateOrder: "dayFirst",
          columnFields: { 0: "name" },
        });
        if (plan.sourceErrors.length > 0) return;
        storedCount++;
        expect(await app.dispatch(importRecords(plan, () => {}))).toEqual({
          ok: true,
        });
        expect(selectStoredState((await launchStore(app)).getState())).toEqual(
          selectStoredState(app.getState()),
        );
        await app.dispatch(deleteAllData());
      },
    ),
    { numRuns: 800 },
  );
  expect(storedCount).toBeGreaterThan(200);
});
