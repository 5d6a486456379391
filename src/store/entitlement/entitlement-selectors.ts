import {
  FREE_ENTRY_LIMIT,
  getProStatus,
  type ProStatus,
} from "@/lib/entitlement";
import { selectOwnEntryCount } from "@/store/entries/entry-selectors";
import type { RootState } from "@/store/root-reducer";

export function selectProStatus(state: RootState): ProStatus {
  return getProStatus(state.settings, state.clock.timeMs);
}

export function selectIsPro(state: RootState): boolean {
  return selectProStatus(state) === "active";
}

export function selectCanAddEntry(state: RootState): boolean {
  return selectIsPro(state) || selectOwnEntryCount(state) < FREE_ENTRY_LIMIT;
}
