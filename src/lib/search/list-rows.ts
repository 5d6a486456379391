import type { EntryCategory } from "@/lib/categories";
import {
  listTastings,
  summarizeEntry,
  type Tasting,
} from "@/lib/drink/tasting";
import { foldText } from "@/lib/fold-text";
import type { LineField } from "@/lib/history/history-index";
import { getOrCreate } from "@/lib/memoize";
import { sortByScore, summarizeScores, type Score } from "@/lib/scores";
import type { Entry } from "@/lib/types";
import type { WordField } from "@/lib/word-list";
import { filterEntries } from "./entry-search";
import { containsTerm, getOwnSearchText } from "./search-text";

export type FilterField = LineField | WordField;

/** All present filters apply together. */
export type ListFilters = Partial<
  Record<FilterField | "collectionId", string> & { category: EntryCategory }
>;

export type ListOrder = "newest" | "highest";

type ListQuery = { filters: ListFilters; terms: string[]; order: ListOrder };

/** Tests for exactly expectedText, ignoring case and accents. Without expectedText everything passes. */
function createLineTest(
  expectedText: string | undefined,
): (text: string | null) => boolean {
  if (expectedText === undefined) return () => true;
  const expectedKey = foldText(expectedText);
  const resultsByText = new Map<string, boolean>();
  const isEqualText = (text: string) => foldText(text) === expectedKey;
  return (text) =>
    text !== null && getOrCreate(resultsByText, text, isEqualText);
}

function filterByEntryValues(
  entries: readonly Entry[],
  { category, flavors, tags, occasion, location }: ListFilters,
): readonly Entry[] {
  if (!(category ?? flavors ?? tags ?? occasion ?? location)) return entries;
  const hasOccasion = createLineTest(occasion);
  const hasLocation = createLineTest(location);
  return entries.filter(
    (entry) =>
      (!category ||
        entry.category === category ||
        entry.flightCategory === category) &&
      (!flavors || entry.flavors.includes(flavors)) &&
      (!tags || entry.tags.includes(tags)) &&
      hasOccasion(entry.occasion) &&
      hasLocation(entry.location),
  );
}

/** Either the flight itself or some of its glasses, never both. The flight contains every term. */
function listFlightRows(
  flight: Tasting,
  { filters, terms, order }: ListQuery,
  hasProducer: (text: string | null) => boolean,
): Tasting[] {
  const allGlasses = listTastings(flight.entry);
  const glasses = allGlasses.filter(({ producer }) => hasProducer(producer));
  const wholeFlightRows =
    order === "highest" && filters.category !== "flight"
      ? allGlasses
      : [flight];
  if (glasses.length === 0)
    return hasProducer(flight.producer) ? wholeFlightRows : [];
  if (filters.category === "flight") return wholeFlightRows;

  const hasTerm = (tasting: Tasting, term: string) =>
    containsTerm(getOwnSearchText(tasting), term);
  const glassTerms = terms.filter((term) => !hasTerm(flight, term));
  const partialMatches = glasses.filter((glass) =>
    terms.some((term) => hasTerm(glass, term)),
  );
  const matches = partialMatches.filter((glass) =>
    glassTerms.every((term) => hasTerm(glass, term)),
  );
  if (matches.length > 0) return matches;

  // The terms are the flight's own, or are spread over several glasses.
  if (
    !glassTerms.every((term) =>
      partialMatches.some((glass) => hasTerm(glass, term)),
    )
  )
    return [];
  return filters.category || filters.producer ? glasses : wholeFlightRows;
}

/** The rows of a list. entries is in journal order, and already limited to the filtered collection. */
export function listRows(
  entries: readonly Entry[],
  query: ListQuery,
): Tasting[] {
  const hasProducer = createLineTest(query.filters.producer);
  const rows: Tasting[] = [];
  for (const entry of filterByEntryValues(
    filterEntries(entries, query.terms),
    query.filters,
  )) {
    if (entry.category === "flight")
      rows.push(...listFlightRows(summarizeEntry(entry), query, hasProducer));
    else if (hasProducer(entry.producer)) rows.push(summarizeEntry(entry));
  }
  return query.order === "highest" ? sortByScore(rows) : rows;
}

/** The count and average of the rows' tastings; a whole flight counts as its glasses. */
export function summarizeRows(rows: Tasting[]): string {
  const scores: Score[] = [];
  for (const row of rows) {
    if (row.isDrink || row.glassNumber !== null) scores.push(row.score);
    else for (const { score } of listTastings(row.entry)) scores.push(score);
  }
  return summarizeScores(scores);
}
