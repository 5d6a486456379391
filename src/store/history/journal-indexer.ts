import type { Store } from "@reduxjs/toolkit";
import {
  EMPTY_HISTORY_INDEX,
  updateHistoryIndex,
} from "@/lib/history/history-index";
import { getSearchText } from "@/lib/search/search-text";
import { waitForTimeout } from "@/lib/timers";
import type { RootState } from "@/store/root-reducer";
import type { ThunkContext } from "@/store/thunk-context";

const BATCH_SIZE = 50;

/** Holds the history index of state.entries. A large difference is indexed in batches, newest first. */
export function createJournalIndexer(
  store: Store<RootState>,
  { writeMutex }: ThunkContext,
) {
  let entries = store.getState().entries;
  let latestIndex = EMPTY_HISTORY_INDEX;
  let publishedIndex = latestIndex;
  let isRunning = false;
  const listeners = new Set<() => void>();

  function indexBatch() {
    const previousCount = latestIndex.entries.length;
    latestIndex = updateHistoryIndex(latestIndex, entries, BATCH_SIZE);
    // Fills the cache, so that the first search does not fold the whole journal.
    latestIndex.entries.slice(previousCount).forEach(getSearchText);
  }

  function publishIndex() {
    publishedIndex = latestIndex;
    for (const listener of listeners) listener();
  }

  async function indexRemainingEntries() {
    isRunning = true;
    while (latestIndex.entries !== entries) {
      await waitForTimeout(0);
      // Otherwise a batch would delay the result of each statement in a write.
      await writeMutex.waitForUnlock();
      indexBatch();
    }
    isRunning = false;
    publishIndex();
  }

  store.subscribe(() => {
    if (store.getState().entries === entries) return;
    entries = store.getState().entries;
    indexBatch();
    publishIndex();
    if (latestIndex.entries !== entries && !isRunning)
      void indexRemainingEntries();
  });

  return {
    getIndex: () => publishedIndex,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
