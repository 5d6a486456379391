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
import { searchEntries } from "./entry-search";
import { containsTerm, getSearchText } from "./search-text";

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
  summaries: Tasting[],
  { category, flavors, tags, occasion, location }: ListFilters,
): Tasting[] {
  if (!(category ?? flavors ?? tags ?? occasion ?? location)) return summaries;
  const hasOccasion = createLineTest(occasion);
  const hasLocation = createLineTest(location);
  return summaries.filter(
    ({ entry }) =>
      (!category ||
        entry.category === category ||
        entry.flightCategory === category) &&
      (!flavors || entry.flavors.includes(flavors)) &&
      (!tags || entry.tags.includes(tags)) &&
      hasOccasion(entry.occasion) &&
      hasLocation(entry.location),
  );
}

/**
 * Those of glasses that have a term of their own, and every other term in their flight's text.
 * "together" when only the flight with all of glasses has every term.
 */
function matchGlasses(
  flight: Tasting,
  glasses: Tasting[],
  terms: string[],
): Tasting[] | "together" {
  if (terms.length === 0) return "together";
  const { ownText, glassTexts } = getSearchText(flight.entry);
  const requiredTerms = terms.filter((term) => !containsTerm(ownText, term));
  const texts = glassTexts.filter(
    (text) =>
      terms.some((term) => containsTerm(text, term)) &&
      glasses.includes(text.tasting),
  );
  const matches = texts.filter((text) =>
    requiredTerms.every((term) => containsTerm(text, term)),
  );
  if (matches.length > 0) return matches.map(({ tasting }) => tasting);
  return requiredTerms.every((term) =>
    texts.some((text) => containsTerm(text, term)),
  )
    ? "together"
    : [];
}

/** Either the flight itself or some of its glasses, never both. The flight contains every term. */
function listFlightRows(
  flight: Tasting,
  { filters, terms, order }: ListQuery,
  hasProducer: (text: string | null) => boolean,
): Tasting[] {
  const allGlasses = listTastings(flight.entry);
  const glasses = filters.producer
    ? allGlasses.filter(({ producer }) => hasProducer(producer))
    : allGlasses;
  const wholeFlightRows =
    order === "highest" && filters.category !== "flight"
      ? allGlasses
      : [flight];
  if (glasses.length === 0)
    return hasProducer(flight.producer) ? wholeFlightRows : [];
  if (filters.category === "flight") return wholeFlightRows;

  const matches = matchGlasses(flight, glasses, terms);
  if (matches !== "together") return matches;
  return filters.category || filters.producer ? glasses : wholeFlightRows;
}

/** The rows of a list. entries is in journal order, and already limited to the filtered collection. */
export function listRows(
  entries: readonly Entry[],
  query: ListQuery,
): Tasting[] {
  const { filters, terms, order } = query;
  const hasProducer = createLineTest(filters.producer);
  const summaries =
    terms.length > 0
      ? searchEntries(entries, terms).map(({ tasting }) => tasting)
      : entries.map(summarizeEntry);
  const rows: Tasting[] = [];
  for (const summary of filterByEntryValues(summaries, filters)) {
    if (!summary.isDrink)
      rows.push(...listFlightRows(summary, query, hasProducer));
    else if (hasProducer(summary.producer)) rows.push(summary);
  }
  return order === "highest" ? sortByScore(rows) : rows;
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
