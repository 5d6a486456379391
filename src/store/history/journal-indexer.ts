import type { Middleware } from "@reduxjs/toolkit";
import { processInBatches } from "@/lib/batches";
import {
  addToHistory,
  createHistoryIndex,
  removeFromHistory,
} from "@/lib/history/history-index";
import { getSearchText } from "@/lib/search/entry-search";
import { waitForTimeout } from "@/lib/timers";
import type { Entry } from "@/lib/types";
import {
  allDataDeleted,
  entryDeleted,
  entrySaved,
  examplesAdded,
  examplesRemoved,
  journalLoaded,
} from "@/store/events";
import type { ThunkContext } from "@/store/thunk-context";

const BATCH_SIZE = 50;
// Indexing pauses for the screen transition that follows Save.
const PAUSE_AFTER_SAVE_MS = 750;

export type JournalIndexer = ReturnType<typeof createJournalIndexer>;

/** Keeps the history index and the search text cache in step with the store, one changed entry at a time. */
export function createJournalIndexer({ writeMutex }: ThunkContext) {
  let index = createHistoryIndex();
  let loadedEntries: readonly Entry[] = [];
  /** Entries written since the load, whose loaded version is out of date. */
  const changedIds = new Set<string>();
  let pausePromise = Promise.resolve();
  const listeners = new Set<() => void>();

  function indexEntry(entry: Entry) {
    addToHistory(index, entry);
    getSearchText(entry);
  }

  function publishIndex() {
    // The copy shares its tables; the new identity invalidates memoized readers.
    index = { ...index };
    for (const listener of listeners) listener();
  }

  function applyChanges(savedEntries: Entry[], deletedIds: string[]) {
    for (const entry of savedEntries) {
      changedIds.add(entry.id);
      indexEntry(entry);
    }
    for (const entryId of deletedIds) {
      changedIds.add(entryId);
      removeFromHistory(index, entryId);
    }
    publishIndex();
  }

  const middleware: Middleware = () => (next) => (action) => {
    if (journalLoaded.match(action)) loadedEntries = action.payload.entries;
    if (entrySaved.match(action)) {
      applyChanges([action.payload.entry], []);
      if (loadedEntries.length > BATCH_SIZE)
        pausePromise = waitForTimeout(PAUSE_AFTER_SAVE_MS);
    }
    if (entryDeleted.match(action)) applyChanges([], [action.payload]);
    if (examplesAdded.match(action)) applyChanges(action.payload.entries, []);
    if (examplesRemoved.match(action)) applyChanges([], action.payload);
    if (allDataDeleted.match(action)) {
      index = createHistoryIndex();
      loadedEntries = [];
      publishIndex();
    }
    return next(action);
  };

  return {
    middleware,
    getIndex: () => index,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    /** Indexes the loaded journal, newest first, without blocking input. */
    async indexLoadedEntries() {
      const entries = loadedEntries;
      await processInBatches(entries, BATCH_SIZE, async (batch) => {
        // Otherwise a batch would delay the result of each statement in a write.
        await writeMutex.waitForUnlock();
        await pausePromise;
        if (entries !== loadedEntries) return;
        batch.filter(({ id }) => !changedIds.has(id)).forEach(indexEntry);
        // The newest entries give useful suggestions before the rest are indexed.
        if (batch[0] === entries[0]) publishIndex();
      });
      loadedEntries = [];
      publishIndex();
    },
  };
}
