import { ENTRY_CATEGORIES } from "@/lib/categories";
import { deleteBottle, saveBottle } from "@/store/bottles/bottle-thunks";
import { selectDrafts } from "@/store/drafts/drafts-slice";
import { createEditorSession } from "@/store/entries/editor-session";
import { selectOwnEntryCount } from "@/store/entries/entry-selectors";
import { deleteEntry, saveEntry } from "@/store/entries/entry-thunks";
import { loadExamples, removeExamples } from "@/store/entries/example-thunks";
import { deleteAllData } from "@/store/journal/journal-thunks";
import {
  createBottleValues,
  createEntryValues,
  createItemValues,
} from "../helpers/factories";
import {
  createTestStore,
  launchStore,
  selectStoredState,
} from "../helpers/test-environment";

function createFlightValues(nose = 8) {
  return createEntryValues({
    category: "flight",
    flightItems: [createItemValues({ nose })],
  });
}

function writeDraft(app, entryId, values) {
  app.draftWriter.stageDraft(entryId, values);
  return app.draftWriter.flushDraft(entryId);
}

function getInitialValues(app, entryId, source?) {
  return app.dispatch(createEditorSession(entryId, source)).initialValues;
}

describe("saveEntry", () => {
  it.each(["new", "stored"])(
    "changes nothing when any statement of saving a %s entry fails",
    async (entryId) => {
      const app = await createTestStore();
      await app.dispatch(saveEntry("stored", createFlightValues()));
      await writeDraft(app, entryId, createFlightValues(3));
      const expectedTables = app.database.readAllTables();
      const expectedState = selectStoredState(app.getState());

      let statementIndex = 0;
      for (; ; statementIndex++) {
        app.database.failStatement(statementIndex);
        const result = await app.dispatch(
          saveEntry(entryId, createFlightValues(3)),
        );
        if (result.ok) break;
        expect(result.reason).toBe("storage");
        expect(statementIndex).toBeLessThan(20);
        expect(app.database.readAllTables()).toEqual(expectedTables);
        expect(selectStoredState(app.getState())).toEqual(expectedState);
      }
      expect(statementIndex).toBeGreaterThanOrEqual(6);
    },
  );

  it("validates in the write path", async () => {
    const app = await createTestStore();
    expect(
      await app.dispatch(saveEntry("a", createEntryValues({ name: "" }))),
    ).toEqual({ ok: false, reason: "invalid", message: "Enter a name." });
  });

  it("stores SQL syntax as text", async () => {
    const app = await createTestStore();
    const name = "'); drop table entries; --";
    await app.dispatch(saveEntry("a", createEntryValues({ name })));
    expect((await launchStore(app)).getState().entries).toMatchObject([
      { name },
    ]);
  });

  it("stores one of two concurrent saves at 24 entries", async () => {
    const app = await createTestStore({ entryCount: 24 });
    const results = await Promise.all(
      ["a", "b"].map((id) => app.dispatch(saveEntry(id, createEntryValues()))),
    );
    expect(results).toMatchObject([{ ok: true }, { reason: "pro-required" }]);
    expect(app.database.readAllTables().entries).toHaveLength(25);
  });

  it("edits an entry over the free limit", async () => {
    const app = await createTestStore({ entryCount: 40 });
    const { id, createdAt } = app.getState().entries[5];
    await app.dispatch(saveEntry(id, createEntryValues()));
    expect(app.getState().entries[0]).toMatchObject({
      id,
      createdAt,
      name: "Barolo",
    });
  });

  it("does not change the original's flight items when its duplicate is edited", async () => {
    const app = await createTestStore({ isPro: true });
    await app.dispatch(saveBottle("bottle", createBottleValues()));
    await app.dispatch(
      saveEntry("original", {
        ...createFlightValues(8),
        tastedOn: "2020-01-01",
        bottleId: "bottle",
      }),
    );
    const values = getInitialValues(app, "duplicate", {
      duplicatedEntryId: "original",
    });
    await app.dispatch(
      saveEntry("duplicate", {
        ...values,
        flightItems: [{ ...values.flightItems[0], nose: 2 }],
      }),
    );
    expect((await launchStore(app)).getState().entries).toMatchObject([
      {
        id: "duplicate",
        tastedOn: "2027-01-07",
        bottleId: null,
        flightItems: [{ nose: 2 }],
      },
      { id: "original", bottleId: "bottle", flightItems: [{ nose: 8 }] },
    ]);
  });
});

describe("examples", () => {
  it("loads six once, covering every category, and each stays an example when saved unchanged", async () => {
    const app = await createTestStore();
    await Promise.all([
      app.dispatch(loadExamples()),
      app.dispatch(loadExamples()),
    ]);
    const { entries } = app.getState();
    expect(entries).toHaveLength(6);
    expect(new Set(entries.map(({ category }) => category))).toEqual(
      new Set(ENTRY_CATEGORIES),
    );
    for (const { id } of entries)
      expect(
        await app.dispatch(saveEntry(id, getInitialValues(app, id))),
      ).toEqual({ ok: true });
    expect(selectOwnEntryCount(app.getState())).toBe(0);
  });

  it("counts an edited example against the limit", async () => {
    const app = await createTestStore({ entryCount: 24 });
    await app.dispatch(loadExamples());
    const [first, second] = app
      .getState()
      .entries.filter(({ isExample }) => isExample);
    expect(
      await app.dispatch(saveEntry(first.id, createEntryValues())),
    ).toEqual({ ok: true });
    expect(
      await app.dispatch(saveEntry(second.id, createEntryValues())),
    ).toMatchObject({ reason: "pro-required" });
    await app.dispatch(removeExamples());
    expect(app.getState().entries).toHaveLength(25);
  });
});

describe("drafts", () => {
  it.each([
    [
      "Save",
      (app) => app.dispatch(saveEntry("a", createEntryValues({ nose: 1 }))),
    ],
    [
      "an unchanged Save",
      (app) => app.dispatch(saveEntry("a", createEntryValues())),
    ],
    ["Discard", (app) => app.draftWriter.discardDraft("a")],
    ["Delete", (app) => app.dispatch(deleteEntry("a"))],
    ["Delete all data", (app) => app.dispatch(deleteAllData())],
  ])(
    "stores no draft after %s, whether its write was queued before or after",
    async (_name, endDraft) => {
      const flushDraft = (app) => app.draftWriter.flushDraft("a");
      for (const writes of [
        [flushDraft, endDraft],
        [endDraft, flushDraft],
      ]) {
        const app = await createTestStore();
        await app.dispatch(saveEntry("a", createEntryValues()));
        app.draftWriter.stageDraft(
          "a",
          createEntryValues({ notes: "Pending" }),
        );
        await Promise.all(writes.map((startWrite) => startWrite(app)));
        expect(app.database.readAllTables().entry_drafts).toEqual([]);
        expect(selectDrafts(app.getState())).toEqual([]);
      }
    },
  );

  it("writes the staged values on the flush after a failed one", async () => {
    const app = await createTestStore();
    const values = createEntryValues({
      year: "20",
      notes: "nul \0 and \ud83c",
    });
    app.database.failStatement(1);
    expect(await writeDraft(app, "a", values)).toMatchObject({ ok: false });
    await app.draftWriter.flushDraft("a");
    expect(getInitialValues(await launchStore(app), "a")).toEqual(values);
  });

  it("drops a draft's link to a deleted bottle", async () => {
    const app = await createTestStore({ isPro: true });
    await app.dispatch(saveBottle("bottle", createBottleValues()));
    await writeDraft(
      app,
      "a",
      createEntryValues({ bottleId: "bottle", notes: "Kept" }),
    );
    await app.dispatch(deleteBottle("bottle"));
    expect(getInitialValues(app, "a")).toMatchObject({
      bottleId: null,
      notes: "Kept",
    });
  });

  it("saves the draft of a removed example as a new entry", async () => {
    const app = await createTestStore();
    await app.dispatch(loadExamples());
    const { id, flightItems } = app
      .getState()
      .entries.find(({ category }) => category === "flight");
    await writeDraft(app, id, { ...getInitialValues(app, id), notes: "Kept" });
    await app.dispatch(removeExamples());
    await app.dispatch(saveEntry(id, getInitialValues(app, id)));
    expect(app.getState().entries).toMatchObject([
      { notes: "Kept", isExample: false, flightItems },
    ]);
  });
});
