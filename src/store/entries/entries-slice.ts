import { createSelector, type UnknownAction } from "@reduxjs/toolkit";
import { compareEntries, findInsertionIndex } from "@/lib/ordering";
import type { Entry } from "@/lib/types";
import {
  allDataDeleted,
  bottleDeleted,
  entryDeleted,
  entrySaved,
  examplesAdded,
  examplesRemoved,
  journalLoaded,
  recordsReplaced,
  remainingEntriesLoaded,
} from "@/store/events";

type EntriesState = readonly Entry[];
type State = { entries: EntriesState };

function upsertEntry(entries: EntriesState, entry: Entry): EntriesState {
  const nextEntries = entries.filter(({ id }) => id !== entry.id);
  nextEntries.splice(
    findInsertionIndex(nextEntries, entry, compareEntries),
    0,
    entry,
  );
  return nextEntries;
}

/** Entries in journal order. A plain reducer, because Immer would proxy and freeze every entry. */
export function entriesReducer(
  entries: EntriesState = [],
  action: UnknownAction,
): EntriesState {
  if (journalLoaded.match(action) || recordsReplaced.match(action))
    return action.payload.entries;
  if (remainingEntriesLoaded.match(action))
    return entries.concat(action.payload.entries);
  if (entrySaved.match(action))
    return upsertEntry(entries, action.payload.entry);
  if (entryDeleted.match(action))
    return entries.filter(({ id }) => id !== action.payload);
  if (examplesAdded.match(action))
    return action.payload.entries.reduce(upsertEntry, entries);
  if (examplesRemoved.match(action))
    return entries.filter(({ isExample }) => !isExample);
  if (bottleDeleted.match(action)) {
    return entries.map((entry) =>
      entry.bottleId === action.payload ? { ...entry, bottleId: null } : entry,
    );
  }
  return allDataDeleted.match(action) ? [] : entries;
}

export function selectEntries(state: State): EntriesState {
  return state.entries;
}

// Memoized, because every subscriber would otherwise scan the journal after each action.
export const selectEntryById = createSelector(
  [selectEntries, (_state: State, entryId: string | undefined) => entryId],
  (entries, entryId) =>
    entryId ? entries.find(({ id }) => id === entryId) : undefined,
);

export const selectExampleIds = createSelector([selectEntries], (entries) =>
  entries.filter(({ isExample }) => isExample).map(({ id }) => id),
);

export const selectBottleEntries = createSelector(
  [selectEntries, (_state: State, bottleId: string) => bottleId],
  (entries, bottleId) => entries.filter((entry) => entry.bottleId === bottleId),
);
