import {
  createEntityAdapter,
  createSelector,
  createSlice,
  isAnyOf,
  type PayloadAction,
} from "@reduxjs/toolkit";
import { compareNames } from "@/lib/text";
import type { Collection } from "@/lib/types";
import { selectEntries } from "@/store/entries/entries-slice";
import {
  allDataDeleted,
  entryDeleted,
  examplesRemoved,
  journalLoaded,
  recordsReplaced,
} from "@/store/events";
import { findEntity } from "@/store/find-entity";

const adapter = createEntityAdapter<Collection>({ sortComparer: compareNames });

export const collectionsSlice = createSlice({
  name: "collections",
  initialState: adapter.getInitialState(),
  reducers: {
    collectionSaved: (state, { payload }: PayloadAction<Collection>) =>
      adapter.setOne(state, payload),
    collectionDeleted: (state, { payload }: PayloadAction<string>) =>
      adapter.removeOne(state, payload),
  },
  extraReducers: (builder) =>
    builder

      .addCase(allDataDeleted, (state) => adapter.removeAll(state))
      .addMatcher(
        isAnyOf(journalLoaded, recordsReplaced),
        (state, { payload }) => adapter.setAll(state, payload.collections),
      )
      .addMatcher(
        isAnyOf(entryDeleted, examplesRemoved),
        (state, { payload }) => {
          const deletedIds = [payload].flat();
          for (const collection of Object.values(state.entities)) {
            collection.entryIds = collection.entryIds.filter(
              (id) => !deletedIds.includes(id),
            );
          }
        },
      ),
  selectors: {
    selectCollections: adapter.getSelectors().selectAll,
    selectCollectionById: findEntity<Collection>,
  },
});

export const { collectionSaved, collectionDeleted } = collectionsSlice.actions;
export const { selectCollections, selectCollectionById } =
  collectionsSlice.selectors;

/** The members of collection in journal order; every entry when collection is undefined. */
export const selectCollectionEntries = createSelector(
  [
    selectEntries,
    (_state: unknown, collection: Collection | undefined) => collection,
  ],
  (entries, collection) => {
    if (!collection) return entries;
    const memberIds = new Set(collection.entryIds);
    return entries.filter(({ id }) => memberIds.has(id));
  },
);
