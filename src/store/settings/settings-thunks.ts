import { addRecentSearch } from "@/lib/search/recent-searches";
import type { Settings } from "@/lib/types";
import {
  createWrite,
  updateSettings,
  type WriteThunk,
} from "@/store/write-path";
import { settingsSaved } from "./settings-slice";

export function saveSettings(
  getChanges: (timestamp: string, settings: Settings) => Partial<Settings>,
): WriteThunk {
  return createWrite(async (context) => {
    const changes = getChanges(
      context.currentTime.toISOString(),
      context.state.settings,
    );
    return settingsSaved(await updateSettings(context, changes));
  });
}

export function confirmAge(): WriteThunk {
  return saveSettings((timestamp) => ({ ageConfirmedAt: timestamp }));
}

export function completeOnboarding(): WriteThunk {
  return saveSettings((timestamp) => ({ onboardingCompletedAt: timestamp }));
}

export function recordSearch(query: string): WriteThunk {
  return saveSettings((_timestamp, { recentSearches }) => ({
    recentSearches: addRecentSearch(recentSearches, query),
  }));
}

export function removeRecentSearch(query: string): WriteThunk {
  return saveSettings((_timestamp, { recentSearches }) => ({
    recentSearches: recentSearches.filter((search) => search !== query),
  }));
}
