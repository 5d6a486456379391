import {
  createEntityAdapter,
  createSlice,
  type PayloadAction,
} from "@reduxjs/toolkit";
import type { EntryDraft } from "@/lib/form/entry-draft";
import { compareDescending } from "@/lib/ordering";
import {
  allDataDeleted,
  entryDeleted,
  entrySaved,
  journalLoaded,
} from "@/store/events";
import { findEntity } from "@/store/find-entity";

const adapter = createEntityAdapter({
  selectId: (draft: EntryDraft) => draft.entryId,
  sortComparer: (left, right) =>
    compareDescending(left.updatedAt, right.updatedAt),
});

export const draftsSlice = createSlice({
  name: "drafts",
  initialState: adapter.getInitialState(),
  reducers: {
    draftSaved: (state, { payload }: PayloadAction<EntryDraft>) =>
      adapter.setOne(state, payload),
    /** The form returned to its initial values; later changes stay staged. */
    draftReverted: (state, { payload }: PayloadAction<string>) =>
      adapter.removeOne(state, payload),
    draftDeleted: (state, { payload }: PayloadAction<string>) =>
      adapter.removeOne(state, payload),
  },
  extraReducers: (builder) =>
    builder
      .addCase(journalLoaded, (state, { payload }) =>
        adapter.setAll(state, payload.drafts),
      )
      .addCase(entrySaved, (state, { payload }) =>
        adapter.removeOne(state, payload.entry.id),
      )
      .addCase(entryDeleted, (state, { payload }) =>
        adapter.removeOne(state, payload),
      )
      .addCase(allDataDeleted, (state) => adapter.removeAll(state)),
  selectors: {
    selectDrafts: adapter.getSelectors().selectAll,
    selectDraftByEntryId: findEntity<EntryDraft>,
  },
});

export const { draftSaved, draftReverted, draftDeleted } = draftsSlice.actions;
export const { selectDrafts, selectDraftByEntryId } = draftsSlice.selectors;
