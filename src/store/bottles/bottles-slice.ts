import {
  createEntityAdapter,
  createSlice,
  isAnyOf,
  type PayloadAction,
} from "@reduxjs/toolkit";
import { compareBottles } from "@/lib/ordering";
import type { Bottle } from "@/lib/types";
import {
  allDataDeleted,
  bottleDeleted,
  journalLoaded,
  recordsReplaced,
} from "@/store/events";
import { findEntity } from "@/store/find-entity";

const adapter = createEntityAdapter<Bottle>({ sortComparer: compareBottles });

export const bottlesSlice = createSlice({
  name: "bottles",
  initialState: adapter.getInitialState({ lastAddedId: null as string | null }),
  reducers: {
    bottleSaved(state, { payload }: PayloadAction<Bottle>) {
      if (!findEntity(state, payload.id)) state.lastAddedId = payload.id;
      adapter.setOne(state, payload);
    },
  },
  extraReducers: (builder) =>
    builder

      .addCase(bottleDeleted, (state, { payload }) =>
        adapter.removeOne(state, payload),
      )
      .addCase(allDataDeleted, (state) => adapter.removeAll(state))
      .addMatcher(
        isAnyOf(journalLoaded, recordsReplaced),
        (state, { payload }) => adapter.setAll(state, payload.bottles),
      ),
  selectors: {
    selectBottles: adapter.getSelectors().selectAll,
    selectBottleById: findEntity<Bottle>,
    selectLastAddedBottleId: ({ lastAddedId }) => lastAddedId,
  },
});

export const { bottleSaved } = bottlesSlice.actions;
export const { selectBottles, selectBottleById, selectLastAddedBottleId } =
  bottlesSlice.selectors;
