import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import {
  FREE_ENTRY_LIMIT,
  getProStatus,
  type ProStatus,
} from "@/lib/entitlement";
import { selectOwnEntryCount } from "@/store/entries/entries-slice";
import type { RootState } from "@/store/root-reducer";

/** Selectors cannot read a clock, so the time at which the cache was last evaluated is state. */
export const entitlementSlice = createSlice({
  name: "entitlement",
  initialState: { evaluatedAtMs: 0 },
  reducers: {
    entitlementEvaluated(state, { payload }: PayloadAction<number>) {
      state.evaluatedAtMs = payload;
    },
  },
});

export const { entitlementEvaluated } = entitlementSlice.actions;

export function selectProStatus(state: RootState): ProStatus {
  return getProStatus(state.settings, state.entitlement.evaluatedAtMs);
}

export function selectIsPro(state: RootState): boolean {
  return selectProStatus(state) === "active";
}

export function selectCanAddEntry(state: RootState): boolean {
  return selectIsPro(state) || selectOwnEntryCount(state) < FREE_ENTRY_LIMIT;
}
