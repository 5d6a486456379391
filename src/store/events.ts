import { createAction } from "@reduxjs/toolkit";
import type { EntryPage } from "@/db/entry-repository";
import type { StoredJournal } from "@/db/journal-repository";
import type { Entry, JournalRecords, Settings } from "@/lib/types";

// Each action reports one committed transaction that concerns several slices.

export const journalLoaded = createAction<StoredJournal>("journalLoaded");
export const remainingEntriesLoaded = createAction<EntryPage>(
  "remainingEntriesLoaded",
);
export const entrySaved = createAction<{
  entry: Entry;
  isNew: boolean;
  settings: Settings;
}>("entrySaved");
export const entrySavedUnchanged = createAction<string>("entrySavedUnchanged");
export const entryDeleted = createAction<string>("entryDeleted");
export const examplesAdded = createAction<{
  entries: Entry[];
  settings: Settings;
}>("examplesAdded");
export const examplesRemoved = createAction<string[]>("examplesRemoved");
/** After an import or its Undo. */
export const recordsReplaced = createAction<JournalRecords>("recordsReplaced");
export const bottleDeleted = createAction<string>("bottleDeleted");
export const allDataDeleted = createAction<{ settings: Settings }>(
  "allDataDeleted",
);
