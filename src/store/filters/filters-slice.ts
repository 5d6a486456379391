import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { EntryCategory } from "@/lib/categories";
import { collectionDeleted } from "@/store/collections/collections-slice";
import { allDataDeleted, entrySaved } from "@/store/events";

type ListFilters = {
  category: EntryCategory | null;
  collectionId: string | null;
};

const initialState: ListFilters = { category: null, collectionId: null };

export const filtersSlice = createSlice({
  name: "filters",
  initialState,
  reducers: {
    categoryFilterToggled(state, { payload }: PayloadAction<EntryCategory>) {
      state.category = state.category === payload ? null : payload;
    },
    collectionFilterToggled(state, { payload }: PayloadAction<string>) {
      state.collectionId = state.collectionId === payload ? null : payload;
    },
    filtersCleared: () => initialState,
  },
  extraReducers: (builder) =>
    builder
      .addCase(entrySaved, (state, { payload: { entry, isNew } }) => {
        if (!isNew) return state;
        // Always a new object: the lists scroll to the top whenever the filters are replaced.
        return {
          category: state.category === entry.category ? entry.category : null,
          collectionId: null,
        };
      })
      .addCase(collectionDeleted, (state, { payload }) => {
        if (state.collectionId === payload) state.collectionId = null;
      })
      .addCase(allDataDeleted, () => initialState),
  selectors: {
    selectFilters: (filters) => filters,
    selectHasFilters: ({ category, collectionId }) =>
      category !== null || collectionId !== null,
  },
});

export const {
  categoryFilterToggled,
  collectionFilterToggled,
  filtersCleared,
} = filtersSlice.actions;
export const { selectFilters, selectHasFilters } = filtersSlice.selectors;
