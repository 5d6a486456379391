import { createSelector } from "@reduxjs/toolkit";
import type { JournalRecords } from "@/lib/types";
import { selectBottles } from "@/store/bottles/bottles-slice";
import { selectCollections } from "@/store/collections/collections-slice";
import { selectEntries } from "@/store/entries/entries-slice";

/** The same object until an entry, bottle or collection is written. */
export const selectJournalRecords = createSelector(
  [selectEntries, selectBottles, selectCollections],
  (entries, bottles, collections): JournalRecords => ({
    entries,
    bottles,
    collections,
  }),
);
