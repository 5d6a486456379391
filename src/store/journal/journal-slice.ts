import { createSlice } from "@reduxjs/toolkit";
import { allDataDeleted } from "@/store/events";

export const journalSlice = createSlice({
  name: "journal",
  initialState: {
    /** Increments at Delete all data, so that screens can discard text that they hold. */
    resetCount: 0,
  },
  reducers: {},
  extraReducers: (builder) =>
    builder.addCase(allDataDeleted, (state) => {
      state.resetCount += 1;
    }),
  selectors: {
    selectResetCount: ({ resetCount }) => resetCount,
  },
});

export const { selectResetCount } = journalSlice.selectors;
