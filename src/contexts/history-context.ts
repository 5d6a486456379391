import { createContext, useSyncExternalStore } from "react";
import type { HistoryIndex } from "@/lib/history/history-index";
import type { JournalIndexer } from "@/store/history/journal-indexer";
import { useRequiredContext } from "./use-required-context";

export const IndexerContext = createContext<JournalIndexer | null>(null);

export function useJournalIndexer(): JournalIndexer {
  return useRequiredContext(IndexerContext, "IndexerContext");
}

export function useHistoryIndex(): HistoryIndex {
  const { subscribe, getIndex } = useJournalIndexer();
  return useSyncExternalStore(subscribe, getIndex);
}
