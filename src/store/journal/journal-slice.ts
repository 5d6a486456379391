import { createSlice } from "@reduxjs/toolkit";
import type { StoredJournal } from "@/db/journal-repository";
import {
  allDataDeleted,
  journalLoaded,
  remainingEntriesLoaded,
} from "@/store/events";

const initialState = {
  /** The database's counts while only the first page of entries is loaded; null afterwards. */
  storedCounts: null as StoredJournal["storedCounts"],
  damagedEntryIds: [] as string[],
  /** Increments at Delete all data, so that screens can discard their own state. */
  resetCount: 0,
};

export const journalSlice = createSlice({
  name: "journal",
  initialState,
  reducers: {
    damageNoticeDismissed(state) {
      state.damagedEntryIds = [];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(journalLoaded, (state, { payload }) => {
        state.storedCounts = payload.storedCounts;
        state.damagedEntryIds = payload.damagedIds;
      })
      .addCase(remainingEntriesLoaded, (state, { payload }) => {
        state.storedCounts = null;
        state.damagedEntryIds.push(...payload.damagedIds);
      })
      .addCase(allDataDeleted, ({ resetCount }) => ({
        ...initialState,
        resetCount: resetCount + 1,
      })),
  selectors: {
    selectIsJournalComplete: ({ storedCounts }) => storedCounts === null,
    selectDamagedEntryCount: ({ damagedEntryIds }) => damagedEntryIds.length,
    selectResetCount: ({ resetCount }) => resetCount,
  },
});

export const { damageNoticeDismissed } = journalSlice.actions;
export const {
  selectIsJournalComplete,
  selectDamagedEntryCount,
  selectResetCount,
} = journalSlice.selectors;
