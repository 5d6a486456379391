import { combineSlices } from "@reduxjs/toolkit";
import { bottlesSlice } from "./bottles/bottles-slice";
import { collectionsSlice } from "./collections/collections-slice";
import { draftsSlice } from "./drafts/drafts-slice";
import { entitlementSlice } from "./entitlement/entitlement-slice";
import { entriesReducer } from "./entries/entries-slice";
import { filtersSlice } from "./filters-slice";
import { settingsSlice } from "./settings/settings-slice";

export const rootReducer = combineSlices(
  { entries: entriesReducer },
  draftsSlice,
  bottlesSlice,
  collectionsSlice,
  settingsSlice,
  entitlementSlice,
  filtersSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
