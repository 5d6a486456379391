import { combineSlices } from "@reduxjs/toolkit";
import { bottlesSlice } from "@/store/bottles/bottles-slice";
import { clockSlice } from "@/store/clock/clock-slice";
import { collectionsSlice } from "@/store/collections/collections-slice";
import { draftsSlice } from "@/store/drafts/drafts-slice";
import { entriesReducer } from "@/store/entries/entries-slice";
import { filtersSlice } from "@/store/filters/filters-slice";
import { importSlice } from "@/store/import/import-slice";
import { journalSlice } from "@/store/journal/journal-slice";
import { settingsSlice } from "@/store/settings/settings-slice";

export const rootReducer = combineSlices(
  { entries: entriesReducer },
  draftsSlice,
  bottlesSlice,
  collectionsSlice,
  settingsSlice,
  clockSlice,
  filtersSlice,
  journalSlice,
  importSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
