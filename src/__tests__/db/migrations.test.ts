import { readFileSync } from "node:fs";
import { createDatabase, prepareDatabase } from "@/db/database";
import { readJournal } from "@/db/journal-repository";
import { createDraftParser } from "@/lib/form/entry-draft";
import expectedJournal from "../fixtures/journal-1.0.json";
import { createId } from "../helpers/factories";
import { createTestDatabase } from "../helpers/test-database";

async function openDatabase(testDatabase) {
  const database = createDatabase(await testDatabase.openConnection());
  await prepareDatabase(database);
  return database;
}

async function restoreDump(version = "1.0") {
  const testDatabase = await createTestDatabase();
  testDatabase.sqlite.exec(
    readFileSync(require.resolve(`../fixtures/journal-${version}.sql`), "utf8"),
  );
  return testDatabase;
}

function readStoredJournal(database) {
  return readJournal(database, createDraftParser("2027-01-07", createId));
}

describe("a 1.0 database", () => {
  it("opens with every value, and each glass has its flight's producer and year", async () => {
    const testDatabase = await restoreDump();
    testDatabase.queryRows(
      "update entries set producer = 'Casa', year = 2019 where category = 'flight'",
    );
    const { entries } = await readStoredJournal(
      await openDatabase(testDatabase),
    );

    expect(
      new Set(
        entries
          .flatMap(({ flightItems }) => flightItems)
          .map(({ producer, year }) => `${producer} ${year}`),
      ),
    ).toEqual(new Set(["Casa 2019"]));
    expect(
      await readStoredJournal(await openDatabase(await restoreDump())),
    ).toMatchObject(expectedJournal);
  });

  it("converts its drafts whole, and leaves an unparsable one untouched", async () => {
    const testDatabase = await restoreDump();
    testDatabase.queryRows(
      "insert into entry_drafts values ('damaged', '{}', '')",
    );
    const { drafts } = await readStoredJournal(
      await openDatabase(testDatabase),
    );

    expect(drafts.map(({ isDamaged }) => isDamaged)).toEqual([
      false,
      false,
      true,
    ]);
    expect(testDatabase.readAllTables().entry_drafts[2].formValues).toBe("{}");
  });

  it("is unchanged by a migration that fails at any statement", async () => {
    const testDatabase = await restoreDump();
    const readContents = () => [
      testDatabase.queryRows("select sql from sqlite_master"),
      testDatabase.readAllTables(),
    ];
    const expectedContents = readContents();
    let statementIndex = 0;
    for (; ; statementIndex++) {
      testDatabase.failStatement(statementIndex);
      const [{ status }] = await Promise.allSettled([
        openDatabase(testDatabase),
      ]);
      if (status === "fulfilled") break;
      expect(readContents()).toEqual(expectedContents);
    }

    expect(statementIndex).toBeGreaterThan(20);
    expect(readContents()).not.toEqual(expectedContents);
  });
});

it("opens a 1.1 database with every value", async () => {
  expect(
    await readStoredJournal(await openDatabase(await restoreDump("1.1"))),
  ).toMatchObject(
    JSON.parse(readFileSync(require.resolve("../fixtures/journal-1.1.json"))),
  );
});

it("completes a first launch that failed at any statement", async () => {
  let statementIndex = 0;
  for (; ; statementIndex++) {
    const testDatabase = await createTestDatabase();
    testDatabase.failStatement(statementIndex);
    const [{ status }] = await Promise.allSettled([openDatabase(testDatabase)]);
    if (status === "fulfilled") break;
    expect(testDatabase.readAllTables()).not.toHaveProperty("entries");
    expect(
      await readStoredJournal(await openDatabase(testDatabase)),
    ).toMatchObject({
      entries: [],
      settings: { proActive: false },
    });
  }
  expect(statementIndex).toBeGreaterThan(15);
});

it.each([
  "update entries set nose = 7.3 where category = 'wine'",
  "update entries set nose = 8 where category = 'flight'",
  "update entries set name = ''",
  "update entries set abv = 101",
  "update entries set flightCategory = 'flight'",
  "update entries set category = 'cider'",
  "update entries set tastedOn = '7 Jan'",
  "update entries set bottleId = 'unknown'",
  "update flight_items set finish = 10.5",
  "update flight_items set position = 1",
  "update bottles set quantity = -1",
  "update collection_members set collectionId = 'unknown'",
  "insert into settings (id) values (2)",
])("rejects %s", async (statement) => {
  const testDatabase = await restoreDump();
  await openDatabase(testDatabase);
  expect(() => testDatabase.queryRows(statement)).toThrow("constraint failed");
});
