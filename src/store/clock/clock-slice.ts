import {
  createSelector,
  createSlice,
  type PayloadAction,
} from "@reduxjs/toolkit";
import { toCalendarDate } from "@/lib/dates";
import { LATEST_RESULT_ONLY } from "@/store/selector-options";

/** Selectors cannot read a clock, so its latest reading is state. */
export const clockSlice = createSlice({
  name: "clock",
  initialState: { timeMs: 0 },
  reducers: {
    clockRead: (_state, { payload }: PayloadAction<number>) => ({
      timeMs: payload,
    }),
  },
  selectors: {
    selectToday: createSelector(
      [({ timeMs }: { timeMs: number }) => timeMs],
      (timeMs) => toCalendarDate(new Date(timeMs)),
      LATEST_RESULT_ONLY,
    ),
  },
});

export const { clockRead } = clockSlice.actions;
export const { selectToday } = clockSlice.selectors;
