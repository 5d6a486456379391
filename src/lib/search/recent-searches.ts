import { foldText } from "@/lib/fold-text";
import { normalizeLine } from "@/lib/text";

const MAX_RECENT_SEARCH_COUNT = 10;

/** Puts typedQuery first, replacing an earlier search that differs only in case, accents or spacing. */
export function addRecentSearch(
  recentSearches: string[],
  typedQuery: string,
): string[] {
  const query = normalizeLine(typedQuery);
  if (query === "") return recentSearches;
  const otherSearches = recentSearches.filter(
    (search) => foldText(search) !== foldText(query),
  );
  return [query, ...otherSearches].slice(0, MAX_RECENT_SEARCH_COUNT);
}
