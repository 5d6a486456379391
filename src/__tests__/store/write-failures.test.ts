import { waitForTimeout } from "@/lib/timers";
import { deleteEntry, saveEntry } from "@/store/entries/entry-thunks";
import { createWrite } from "@/store/write-path";
import { createEntryValues } from "../helpers/factories";
import { createTestStore } from "../helpers/test-environment";

let app;

beforeEach(async () => {
  app = await createTestStore();
});

it("saves again after a failed commit and a failed rollback", async () => {
  app.database.failMatchingStatements(/^(commit|rollback)$/);
  for (const entryId of ["first", "second"])
    expect(
      await app.dispatch(saveEntry(entryId, createEntryValues())),
    ).toMatchObject({ ok: false });
  app.database.failMatchingStatements(null);

  expect(await app.dispatch(saveEntry("third", createEntryValues()))).toEqual({
    ok: true,
  });
  expect(app.database.readAllTables().entries).toMatchObject([{ id: "third" }]);
});

it.each([
  ["a TypeError", async () => null.name],
  [
    "a constraint violation",
    ({ transaction }) =>
      transaction.insertInto("settings").values({ id: 2 }).execute(),
  ],
])(
  "reports %s without a mention of free space",
  async (_name, runStatements) => {
    const result = await app.dispatch(createWrite(runStatements));

    expect(result.message).not.toContain("free space");
    expect(result.reason).toBe("unexpected");
    expect(app.device.reportedErrors).toHaveLength(1);
  },
);

it("mentions free space for a storage error", async () => {
  app.database.failStatement(1);

  expect(
    (await app.dispatch(saveEntry("a", createEntryValues()))).message,
  ).toContain("free space");
});

it("leaves no text of a deleted tasting in the database file or its log", async () => {
  await app.dispatch(
    saveEntry("a", createEntryValues({ notes: "Confidential ".repeat(700) })),
  );
  await app.dispatch(deleteEntry("a"));
  await waitForTimeout(0);

  expect(
    Buffer.from(app.database.sqlite.export()).includes("Confidential"),
  ).toBe(false);
  expect(app.database.executedStatements.at(-1)).toBe(
    "pragma wal_checkpoint(truncate)",
  );
});
