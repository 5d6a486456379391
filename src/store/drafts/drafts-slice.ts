import {
  createSelector,
  createSlice,
  type PayloadAction,
} from "@reduxjs/toolkit";
import type { EntryDraft } from "@/lib/form/entry-draft";
import { compareDescending } from "@/lib/ordering";
import {
  allDataDeleted,
  entryDeleted,
  entrySaved,
  entrySavedUnchanged,
  journalLoaded,
} from "@/store/events";

/** A null draft is a deletion. */
type DraftChange = { entryId: string; draft: EntryDraft | null };
type FailedChange = DraftChange & { message: string };

type DraftsState = {
  storedDrafts: EntryDraft[];
  /** Changes that the draft writer is retrying. The selectors show them as if they were stored. */
  failedChanges: FailedChange[];
};

const initialState: DraftsState = { storedDrafts: [], failedChanges: [] };

function omitEntry<Item extends { entryId: string }>(
  items: Item[],
  entryId: string,
): Item[] {
  return items.filter((item) => item.entryId !== entryId);
}

function applyChange(
  drafts: EntryDraft[],
  { entryId, draft }: DraftChange,
): EntryDraft[] {
  return omitEntry(drafts, entryId).concat(draft ?? []);
}

function commitChange(
  state: DraftsState,
  draftChange: DraftChange,
): DraftsState {
  return {
    storedDrafts: applyChange(state.storedDrafts, draftChange),
    failedChanges: omitEntry(state.failedChanges, draftChange.entryId),
  };
}

/** The entry whose draft was deleted by the transaction that action reports. */
export function findObsoleteDraftId(action: unknown): string | undefined {
  if (entrySaved.match(action)) return action.payload.entry.id;
  return entryDeleted.match(action) || entrySavedUnchanged.match(action)
    ? action.payload
    : undefined;
}

const selectLatestDrafts = createSelector(
  [
    (state: DraftsState) => state.storedDrafts,
    (state: DraftsState) => state.failedChanges,
  ],
  (storedDrafts, failedChanges) =>
    failedChanges
      .reduce(applyChange, [...storedDrafts])
      .sort(
        (left, right) =>
          compareDescending(left.updatedAt, right.updatedAt) ||
          compareDescending(left.entryId, right.entryId),
      ),
);

export const draftsSlice = createSlice({
  name: "drafts",
  initialState,
  reducers: {
    draftWritten: (state, { payload }: PayloadAction<DraftChange>) =>
      commitChange(state, payload),
    draftWriteFailed(state, { payload }: PayloadAction<FailedChange>) {
      state.failedChanges = [
        ...omitEntry(state.failedChanges, payload.entryId),
        payload,
      ];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(journalLoaded, (_state, { payload }) => ({
        ...initialState,
        storedDrafts: payload.drafts,
      }))
      .addCase(allDataDeleted, () => initialState)
      .addDefaultCase((state, action) => {
        const entryId = findObsoleteDraftId(action);
        return entryId === undefined
          ? state
          : commitChange(state, { entryId, draft: null });
      }),
  selectors: {
    selectDrafts: selectLatestDrafts,
    selectDraftByEntryId: (state, entryId: string) =>
      selectLatestDrafts(state).find((draft) => draft.entryId === entryId),
    selectDraftFailureMessage: (state, entryId: string) =>
      state.failedChanges.find(
        (failedChange) => failedChange.entryId === entryId,
      )?.message,
  },
});

export const { draftWritten, draftWriteFailed } = draftsSlice.actions;
export const { selectDrafts, selectDraftByEntryId, selectDraftFailureMessage } =
  draftsSlice.selectors;
