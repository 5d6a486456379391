import { mapValues } from "es-toolkit/object";
import * as fc from "fast-check";
import { alea } from "seedrandom";
import { readJournal } from "@/db/journal-repository";
import {
  EMPTY_HISTORY_INDEX,
  updateHistoryIndex,
} from "@/lib/history/history-index";
import { compareEntries } from "@/lib/ordering";
import { createAppRuntime } from "@/store/app-runtime";
import { checkEntitlement } from "@/store/entitlement/entitlement-thunks";
import { selectOwnEntryCount } from "@/store/entries/entry-selectors";
import { deleteEntry, saveEntry } from "@/store/entries/entry-thunks";
import { loadExamples, removeExamples } from "@/store/entries/example-thunks";
import { journalLoaded } from "@/store/events";
import { exportJournal } from "@/store/export/export-thunks";
import { deleteAllData } from "@/store/journal/journal-thunks";
import { completeJournalLoad, loadJournal } from "@/store/journal/load-thunks";
import { generateEntries } from "../../../dev/generate-entries";
import { createEntryValues, START_TIME } from "../helpers/factories";
import { createEntryInput } from "../helpers/model-inputs";
import {
  createTestEnvironment,
  createTestStore,
  launchStore,
} from "../helpers/test-environment";

beforeEach(() => jest.useFakeTimers());

describe("history index", () => {
  it("equals a fresh index after any sequence of writes and reloads, finished or not", async () => {
    const entryIdArbitrary = fc.constantFrom("a", "b", "c");
    const stepArbitrary = fc.oneof(
      {
        weight: 4,
        arbitrary: fc
          .tuple(
            entryIdArbitrary,
            fc.constantFrom("Rosé", "ROSE", "Fino"),
            fc.nat(),
          )
          .map(([entryId, name, seed]) => {
            const random = alea(String(seed));
            return saveEntry(
              entryId,
              createEntryInput(
                entryId,
                name,
                (items) => items[Math.floor(random() * items.length)],
              ).values,
            );
          }),
      },
      entryIdArbitrary.map(deleteEntry),
      fc.constantFrom(loadExamples(), removeExamples(), deleteAllData()),
      fc.constant(() => jest.advanceTimersToNextTimerAsync()),
      fc.constant(async (dispatch, _getState, { database }) => {
        await database
          .deleteFrom("entries")
          .where("category", "=", "beer")
          .execute();
        dispatch(journalLoaded(await readJournal(database)));
        await dispatch(completeJournalLoad());
      }),
    );

    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(8, 170),
        fc.array(stepArbitrary, { minLength: 4 }),
        async (entryCount, thunks) => {
          const app = await createTestStore({ entryCount, isPro: true });
          for (const thunk of thunks) await app.dispatch(thunk);
          await jest.runAllTimersAsync();

          const listUsages = ({ tables }) =>
            mapValues(
              tables,
              (table) =>
                table &&
                Object.fromEntries(
                  [...table].map(([key, { foldedWords, tastings }]) => [
                    key,
                    [
                      foldedWords,
                      ...tastings.map(({ id, score }) => `${id} ${score}`),
                    ],
                  ]),
                ),
            );
          const { entries } = app.getState();
          expect(app.indexer.getIndex().entries).toBe(entries);
          expect(listUsages(app.indexer.getIndex())).toEqual(
            listUsages(updateHistoryIndex(EMPTY_HISTORY_INDEX, entries)),
          );
        },
      ),
      { numRuns: 40 },
    );
  });
});

describe("a journal of several pages", () => {
  let environment;
  let store;

  beforeEach(async () => {
    environment = await createTestEnvironment({
      entryCount: 1_050,
      isPro: true,
    });
    await (await launchStore(environment)).dispatch(checkEntitlement());
    ({ store } = createAppRuntime(environment.services));
    await store.dispatch(loadJournal());
  });

  it("starts with the newest entries and the whole count", async () => {
    const expectedEntries = generateEntries(1_050, "test", START_TIME).sort(
      compareEntries,
    );
    expect(store.getState().entries).toEqual(expectedEntries.slice(0, 50));
    expect(selectOwnEntryCount(store.getState())).toBe(1_050);

    await store.dispatch(completeJournalLoad());
    expect(store.getState().entries).toEqual(expectedEntries);
  });

  it("loads the rest before a write", async () => {
    const [{ id }] = environment.database.queryRows(
      "select id from entries order by tastedOn limit 1",
    );

    expect(await store.dispatch(saveEntry(id, createEntryValues()))).toEqual({
      ok: true,
    });
    expect(store.getState().entries).toHaveLength(1_050);
  });

  it("loads the rest before an export", async () => {
    const resultPromise = store.dispatch(exportJournal(() => {}));
    await jest.runAllTimersAsync();

    expect((await resultPromise).files[0].rowCount).toBe(1_050);
  });
});
