import {
  createDatabase,
  NewerSchemaError,
  prepareDatabase,
} from "@/db/database";
import { readJournal } from "@/db/journal-repository";
import { toCalendarDate } from "@/lib/dates";
import { getErrorMessage } from "@/lib/errors";
import { createDraftParser } from "@/lib/form/entry-draft";
import { readClock } from "@/store/clock/clock-thunks";
import { selectDrafts } from "@/store/drafts/drafts-slice";
import { journalLoaded } from "@/store/events";
import type { AppThunk } from "@/store/thunk-context";
import { loadRemainingEntries } from "./load-remaining-entries";

export type LoadFailure = {
  ok: false;
  reason: "newer-schema" | "unreadable";
  detail: string;
};
export type LoadResult = { ok: true } | LoadFailure;

/** Runs loadThunk between writes, and turns its rejection into a LoadFailure. */
function createLoad(
  loadThunk: AppThunk<Promise<void>>,
): AppThunk<Promise<LoadResult>> {
  return async (dispatch, _getState, { writeMutex, reportError }) => {
    try {
      await writeMutex.runExclusive(() => dispatch(loadThunk));
      return { ok: true };
    } catch (error) {
      reportError(error);
      return {
        ok: false,
        reason:
          error instanceof NewerSchemaError ? "newer-schema" : "unreadable",
        detail: getErrorMessage(error),
      };
    }
  };
}

/** Opens the database once and loads the first screen's data. A failure leaves the database file as it was. */
export function loadJournal(): AppThunk<Promise<LoadResult>> {
  return createLoad(async (dispatch, _getState, context) => {
    if (context.database) return;
    const database = createDatabase(await context.openDatabase());
    const parseDraftValues = createDraftParser(
      toCalendarDate(dispatch(readClock())),
      context.createId,
    );
    try {
      await prepareDatabase(database);
      dispatch(journalLoaded(await readJournal(database, parseDraftValues)));
    } catch (error) {
      await Promise.allSettled([database.destroy()]);
      throw error;
    }
    context.database = database;
    // Exported files outlive their share sheet, which may close before the receiver reads them.
    context.fileSharing.deleteFiles().catch(context.reportError);
  });
}

/** Follows loadJournal: loads the other entries, and reports every record that was partly unreadable. */
export function completeJournalLoad(): AppThunk<Promise<LoadResult>> {
  return createLoad(async (dispatch, getState, { reportError }) => {
    await dispatch(loadRemainingEntries());
    const { damagedEntryIds } = getState().journal;
    const damagedDraftIds = selectDrafts(getState())
      .filter(({ isDamaged }) => isDamaged)
      .map(({ entryId }) => entryId);
    if (damagedEntryIds.length + damagedDraftIds.length > 0)
      reportError(
        new Error(
          `Unreadable stored values: ${JSON.stringify({ damagedEntryIds, damagedDraftIds })}`,
        ),
      );
  });
}
