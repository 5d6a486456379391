import {
  createEntityAdapter,
  createSlice,
  type PayloadAction,
} from "@reduxjs/toolkit";
import { compareBottles } from "@/lib/ordering";
import type { Bottle } from "@/lib/types";
import { allDataDeleted, bottleDeleted, journalLoaded } from "@/store/events";
import { findEntity } from "@/store/find-entity";

const adapter = createEntityAdapter<Bottle>({ sortComparer: compareBottles });

export const bottlesSlice = createSlice({
  name: "bottles",
  initialState: adapter.getInitialState(),
  reducers: {
    bottleSaved: (state, { payload }: PayloadAction<Bottle>) =>
      adapter.setOne(state, payload),
  },
  extraReducers: (builder) =>
    builder
      .addCase(journalLoaded, (state, { payload }) =>
        adapter.setAll(state, payload.bottles),
      )
      .addCase(bottleDeleted, (state, { payload }) =>
        adapter.removeOne(state, payload),
      )
      .addCase(allDataDeleted, (state) => adapter.removeAll(state)),
  selectors: {
    selectBottles: adapter.getSelectors().selectAll,
    selectBottleById: findEntity<Bottle>,
  },
});

export const { bottleSaved } = bottlesSlice.actions;
export const { selectBottles, selectBottleById } = bottlesSlice.selectors;
