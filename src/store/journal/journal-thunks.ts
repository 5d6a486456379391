import { compactDatabase } from "@/db/database";
import { deleteJournal } from "@/db/journal-repository";
import { allDataDeleted } from "@/store/events";
import { INITIAL_SETTINGS } from "@/store/settings/settings-slice";
import { getDatabase } from "@/store/thunk-context";
import {
  createWrite,
  updateSettings,
  type WriteThunk,
} from "@/store/write-path";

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
