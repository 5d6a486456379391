import {
  compactDatabase,
  createDatabase,
  NewerSchemaError,
  prepareDatabase,
} from "@/db/database";
import { deleteJournal, readJournal } from "@/db/journal-repository";
import type { Database } from "@/db/tables";
import { toCalendarDate } from "@/lib/dates";
import { getErrorMessage } from "@/lib/errors";
import { createDraftParser } from "@/lib/form/entry-draft";
import { evaluateEntitlement } from "@/store/entitlement/entitlement-thunks";
import { allDataDeleted, journalLoaded } from "@/store/events";
import { INITIAL_SETTINGS } from "@/store/settings/settings-slice";
import { getDatabase, type AppThunk } from "@/store/thunk-context";
import {
  createWrite,
  updateSettings,
  type WriteThunk,
} from "@/store/write-path";

export type LoadFailure = {
  ok: false;
  reason: "newer-schema" | "unreadable";
  detail: string;
};
export type LoadResult = { ok: true } | LoadFailure;

/** Opens the database once and fills the store. A failure leaves the database file as it was. */
export function loadJournal(): AppThunk<Promise<LoadResult>> {
  return (dispatch, _getState, context) =>
    context.writeMutex.runExclusive(async () => {
      if (context.database) return { ok: true };
      let database: Database | undefined;
      try {
        database = createDatabase(await context.openDatabase());
        await prepareDatabase(database);
        const parseDraftValues = createDraftParser(
          toCalendarDate(context.getCurrentTime()),
          context.createId,
        );
        dispatch(journalLoaded(await readJournal(database, parseDraftValues)));
      } catch (error) {
        await Promise.allSettled([database?.destroy()]);
        context.reportError(error);
        return {
          ok: false,
          reason:
            error instanceof NewerSchemaError ? "newer-schema" : "unreadable",
          detail: getErrorMessage(error),
        };
      }
      context.database = database;
      dispatch(evaluateEntitlement());
      // Exported files outlive their share sheet, which may close before the receiver reads them.
      context.fileSharing.deleteFiles().catch(context.reportError);
      return { ok: true };
    });
}

/** Keeps the age confirmation and the subscription status. */
export function deleteAllData(): WriteThunk {
  return createWrite(async (context) => {
    await deleteJournal(context.transaction);
    const { recentSearches, lastCategory } = INITIAL_SETTINGS;
    return allDataDeleted({
      settings: await updateSettings(context, { recentSearches, lastCategory }),
    });
  });
}

/** Follows deleteAllData: erases the exported files and the deleted rows' bytes, which no transaction can. */
export function eraseResidualData(): WriteThunk {
  return async (_dispatch, _getState, context) => {
    const results = await Promise.allSettled([
      context.fileSharing.deleteFiles(),
      compactDatabase(getDatabase(context)),
    ]);
    const failures = results.filter((result) => result.status === "rejected");
    if (failures.length === 0) return { ok: true };
    for (const { reason } of failures) context.reportError(reason);
    return {
      ok: false,
      reason: "storage",
      message:
        "Your journal was deleted, but some leftover files couldn’t be erased. Free some space, then try again.",
    };
  };
}
