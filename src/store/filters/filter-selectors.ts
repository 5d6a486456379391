import { createSelector } from "@reduxjs/toolkit";
import {
  selectCollectionById,
  selectCollectionEntries,
} from "@/store/collections/collections-slice";
import type { RootState } from "@/store/root-reducer";

export const selectFilteredEntries = createSelector(
  [
    (state: RootState) =>
      selectCollectionEntries(
        state,
        selectCollectionById(state, state.filters.collectionId),
      ),
    (state: RootState) => state.filters.category,
  ],
  (entries, category) =>
    category ? entries.filter((entry) => entry.category === category) : entries,
);
