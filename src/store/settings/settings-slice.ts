import { createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit";
import type { Settings } from "@/lib/types";
import {
  allDataDeleted,
  entrySaved,
  examplesAdded,
  journalLoaded,
} from "@/store/events";

export const INITIAL_SETTINGS: Settings = {
  colorScheme: "system",
  ageConfirmedAt: null,
  onboardingCompletedAt: null,
  recentSearches: [],
  proActive: false,
  proCheckedAt: null,
  proCacheExpired: false,
  proEndedAt: null,
  purchasePendingAt: null,
  examplesLoaded: false,
  lastCategory: "wine",
};

export const settingsSlice = createSlice({
  name: "settings",
  initialState: INITIAL_SETTINGS,
  reducers: {
    settingsSaved: (_state, { payload }: PayloadAction<Settings>) => payload,
  },
  extraReducers: (builder) =>
    builder.addMatcher(
      isAnyOf(journalLoaded, entrySaved, examplesAdded, allDataDeleted),
      (_state, { payload }) => payload.settings,
    ),
  selectors: {
    selectOnboardingStep(settings) {
      if (settings.ageConfirmedAt === null) return "age-gate";
      return settings.onboardingCompletedAt === null ? "welcome" : "complete";
    },
    selectColorScheme: (settings) => settings.colorScheme,
    selectRecentSearches: (settings) => settings.recentSearches,
  },
});

export const { settingsSaved } = settingsSlice.actions;
export const { selectOnboardingStep, selectColorScheme, selectRecentSearches } =
  settingsSlice.selectors;
