import { readEntryPage, type EntryPage } from "@/db/entry-repository";
import { remainingEntriesLoaded } from "@/store/events";
import { getDatabase, type AppThunk } from "@/store/thunk-context";
import { selectIsJournalComplete } from "./journal-slice";

const PAGE_SIZE = 500;

/** Reads the entries that follow the first page, if any are unread. The caller holds writeMutex. */
export function loadRemainingEntries(): AppThunk<Promise<void>> {
  return async (dispatch, getState, context) => {
    if (selectIsJournalComplete(getState())) return;
    const remainder: EntryPage = {
      entries: [],
      damagedIds: [],
      isLastPage: false,
    };
    while (!remainder.isLastPage) {
      const page = await readEntryPage(
        getDatabase(context),
        PAGE_SIZE,
        remainder.entries.at(-1) ?? getState().entries.at(-1),
      );
      remainder.entries.push(...page.entries);
      remainder.damagedIds.push(...page.damagedIds);
      remainder.isLastPage = page.isLastPage;
    }
    dispatch(remainingEntriesLoaded(remainder));
  };
}
