import { readFileSync } from "node:fs";
import { createDatabase, prepareDatabase } from "@/db/database";
import { readJournal } from "@/db/journal-repository";
import expectedJournal from "../fixtures/journal-1.0.json";
import { createTestDatabase } from "../helpers/test-database";

async function openDatabase(testDatabase) {
  const database = createDatabase(await testDatabase.openConnection());
  await prepareDatabase(database);
  return database;
}

async function restoreDump() {
  const testDatabase = await createTestDatabase();
  testDatabase.sqlite.exec(
    readFileSync(require.resolve("../fixtures/journal-1.0.sql"), "utf8"),
  );
  return testDatabase;
}

it("opens a 1.0 database with every value", async () => {
  expect(
    await readJournal(await openDatabase(await restoreDump())),
  ).toMatchObject(expectedJournal);
});

it("completes a first launch that failed at any statement", async () => {
  let statementIndex = 0;
  for (; ; statementIndex++) {
    const testDatabase = await createTestDatabase();
    testDatabase.failStatement(statementIndex);
    const [{ status }] = await Promise.allSettled([openDatabase(testDatabase)]);
    if (status === "fulfilled") break;
    expect(testDatabase.readAllTables()).not.toHaveProperty("entries");
    expect(await readJournal(await openDatabase(testDatabase))).toMatchObject({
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
