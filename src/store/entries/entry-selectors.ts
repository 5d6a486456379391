import type { RootState } from "@/store/root-reducer";
import { selectExampleIds } from "./entries-slice";

export function selectHasExamples(state: RootState): boolean {
  return (
    (state.journal.storedCounts?.exampleCount ??
      selectExampleIds(state).length) > 0
  );
}

export function selectOwnEntryCount(state: RootState): number {
  return (
    state.journal.storedCounts?.ownEntryCount ??
    state.entries.length - selectExampleIds(state).length
  );
}
