import { useSyncExternalStore } from "react";
import { useRuntime } from "@/contexts/runtime-context";
import type { HistoryIndex } from "@/lib/history/history-index";

export function useHistoryIndex(): HistoryIndex {
  const { subscribe, getIndex } = useRuntime().indexer;
  return useSyncExternalStore(subscribe, getIndex);
}
