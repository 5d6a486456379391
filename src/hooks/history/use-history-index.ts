import { useSyncExternalStore } from "react";
import { useRuntime } from "@/contexts/runtime-context";
import { useAppSelector } from "@/hooks/use-store";
import type { HistoryIndex } from "@/lib/history/history-index";
import { selectIsJournalComplete } from "@/store/journal/journal-slice";

export function useHistoryIndex(): HistoryIndex {
  const { subscribe, getIndex } = useRuntime().indexer;
  return useSyncExternalStore(subscribe, getIndex);
}

/** Null until the whole journal is loaded and indexed, so that no count comes from part of it. */
export function useCompleteHistoryIndex(): HistoryIndex | null {
  const historyIndex = useHistoryIndex();
  const isComplete = useAppSelector(
    (state) =>
      selectIsJournalComplete(state) && state.entries === historyIndex.entries,
  );
  return isComplete ? historyIndex : null;
}
