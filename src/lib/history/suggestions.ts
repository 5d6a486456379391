import type { EntryCategory } from "@/lib/categories";
import { takeFirstSorted } from "@/lib/ordering";
import { normalizeLine } from "@/lib/text";
import type { Entry } from "@/lib/types";
import type { WordField, WordListValue } from "@/lib/word-list";
import {
  getDrinkKey,
  getUsageTable,
  type HistoryIndex,
  type LineField,
} from "./history-index";
import {
  compareFrequency,
  compareRecency,
  foldWords,
  type UsageTable,
} from "./usage-table";
import { getVocabulary } from "./vocabulary";

const SUGGESTION_COUNT = 4;
const TOP_TAG_COUNT = 12;
const MAX_WORD_SUGGESTION_COUNT = 200;

/** The candidates that contain every word of query, as [word-prefix matches, other matches]. */
function partitionMatches<Candidate extends { foldedWords: string }>(
  candidates: Iterable<Candidate>,
  query: string,
): Candidate[][] {
  const terms = foldWords(query).split(" ").filter(Boolean);
  const prefixes = terms.map((term) => ` ${term}`);
  const prefixMatches: Candidate[] = [];
  const otherMatches: Candidate[] = [];
  for (const candidate of candidates) {
    const isContained = (term: string) => candidate.foldedWords.includes(term);
    if (!terms.every(isContained)) continue;
    (prefixes.every(isContained) ? prefixMatches : otherMatches).push(
      candidate,
    );
  }
  return [prefixMatches, otherMatches];
}

function findLatestEntries(table: UsageTable, query: string): Entry[] {
  return partitionMatches(table.values(), query)
    .flatMap((usages) =>
      takeFirstSorted(usages, SUGGESTION_COUNT, compareRecency),
    )
    .slice(0, SUGGESTION_COUNT)
    .map((usage) => usage.entries[0]);
}

/** The latest tasting of each distinct drink whose name matches query. */
export function suggestDrinks(index: HistoryIndex, query: string): Entry[] {
  return findLatestEntries(getUsageTable(index, "drink"), query);
}

/** Earlier values of field that match query; the most recent ones when query is empty. */
export function suggestFieldValues(
  index: HistoryIndex,
  field: LineField,
  query: string,
): string[] {
  return findLatestEntries(getUsageTable(index, field), query)
    .flatMap((entry) => entry[field] ?? [])
    .filter((value) => value !== query);
}

/** The user's tastings with this name and producer, in journal order. */
export function findDrinkTastings(
  index: HistoryIndex,
  name: string,
  producer: string | null,
): readonly Entry[] {
  const drinkKey = getDrinkKey({
    name: normalizeLine(name),
    producer: normalizeLine(producer ?? ""),
  });
  return getUsageTable(index, "drink").get(drinkKey)?.entries.slice() ?? [];
}

export function findTopTags(index: HistoryIndex): string[] {
  return takeFirstSorted(
    getUsageTable(index, "allTags").values(),
    TOP_TAG_COUNT,
    compareFrequency,
  ).map((usage) => usage.key);
}

export type WordCandidate = { word: string; foldedWords: string };

/**
 * In order: preferredWords, the user's most used words for category, the
 * bundled vocabulary, and the user's words from other categories.
 */
export function rankWordCandidates(
  index: HistoryIndex,
  field: WordField,
  category: EntryCategory,
  preferredWords: string[] = [],
): WordCandidate[] {
  const listOwnWords = (tableCategory: EntryCategory) =>
    [...getUsageTable(index, `${field}.${tableCategory}`).values()]
      .sort(compareFrequency)
      .map((usage) => usage.key);
  const words = new Set([
    ...preferredWords,
    ...listOwnWords(category),
    ...getVocabulary(field, category),
    ...listOwnWords("flight"),
  ]);
  return Array.from(words, (word) => ({ word, foldedWords: foldWords(word) }));
}

/** The candidates that match the pending text and are not yet in the list. */
export function suggestWords(
  candidates: WordCandidate[],
  { words, pendingText }: WordListValue,
): string[] {
  return partitionMatches(candidates, pendingText)
    .flat()
    .map(({ word }) => word)
    .filter((word) => !words.includes(word))
    .slice(0, MAX_WORD_SUGGESTION_COUNT);
}

export function findOtherTastings(index: HistoryIndex, entry: Entry): Entry[] {
  if (entry.category === "flight") return [];
  return findDrinkTastings(index, entry.name, entry.producer).filter(
    ({ id }) => id !== entry.id,
  );
}
