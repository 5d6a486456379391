import { createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit";
import type { ListFilters, ListOrder } from "@/lib/search/list-rows";
import { collectionDeleted } from "@/store/collections/collections-slice";
import { allDataDeleted, entrySaved, recordsReplaced } from "@/store/events";

const initialState: { values: ListFilters; order: ListOrder } = {
  values: {},
  order: "newest",
};

/** The filters and order that the Journal and Search share. The lists scroll to the top whenever this state is replaced. */
export const filtersSlice = createSlice({
  name: "filters",
  initialState,
  reducers: {
    filtersAdded(state, { payload }: PayloadAction<ListFilters>) {
      Object.assign(state.values, payload);
    },
    filterRemoved(state, { payload }: PayloadAction<keyof ListFilters>) {
      delete state.values[payload];
    },
    filtersReplaced(state, { payload }: PayloadAction<ListFilters>) {
      state.values = payload;
    },
    orderToggled(state) {
      state.order = state.order === "newest" ? "highest" : "newest";
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(entrySaved, (state, { payload: { entry, isNew } }) => {
        if (!isNew) return state;
        const { category } = entry;
        return {
          ...initialState,
          values: state.values.category === category ? { category } : {},
        };
      })
      .addCase(collectionDeleted, (state, { payload }) => {
        if (state.values.collectionId === payload)
          delete state.values.collectionId;
      })
      .addMatcher(isAnyOf(allDataDeleted, recordsReplaced), () => initialState),
  selectors: {
    selectFilterState: (state) => state,
    selectFilters: ({ values }) => values,
    selectListOrder: ({ order }) => order,
    selectHasFilters: ({ values }) => Object.keys(values).length > 0,
  },
});

export const { filtersAdded, filterRemoved, filtersReplaced, orderToggled } =
  filtersSlice.actions;
export const {
  selectFilterState,
  selectFilters,
  selectListOrder,
  selectHasFilters,
} = filtersSlice.selectors;
