import { uniq } from "es-toolkit/array";
import type { DrinkCategory } from "@/lib/categories";
import {
  getUsageTable,
  listUsages,
  type HistoryIndex,
  type LineField,
} from "@/lib/history/history-index";
import { takeFirstSorted } from "@/lib/ordering";
import type { WordField, WordListValue } from "@/lib/word-list";
import {
  generateMatchGroups,
  listMatches,
  takeRecentUsages,
} from "./match-words";
import { compareFrequency, foldWords } from "./usage-table";
import { getVocabulary } from "./vocabulary";

const SUGGESTION_COUNT = 4;
const TOP_TAG_COUNT = 12;

/** Earlier values of field that match query; the most recent ones when query is empty. */
export function suggestFieldValues(
  index: HistoryIndex,
  field: LineField,
  query: string,
): string[] {
  return takeRecentUsages(
    generateMatchGroups(listUsages(index, field), query),
    SUGGESTION_COUNT,
  ).flatMap(
    ({ tastings: [tasting] }) =>
      (field === "producer" ? tasting.producer : tasting.entry[field]) ?? [],
  );
}

export function findTopTags(index: HistoryIndex): string[] {
  return takeFirstSorted(
    getUsageTable(index, "topTags").values(),
    TOP_TAG_COUNT,
    compareFrequency,
  ).map(({ key }) => key);
}

/**
 * In order: preferredWords, the user's most used words for category, the
 * bundled vocabulary, and the user's words from other categories.
 */
export function rankWords(
  index: HistoryIndex,
  field: WordField,
  category: DrinkCategory | null,
  preferredWords: string[] = [],
): string[] {
  const listOwnWords = (tableCategory: DrinkCategory | null) =>
    [...getUsageTable(index, `${field}.${tableCategory ?? "all"}`).values()]
      .sort(compareFrequency)
      .map(({ key }) => key);
  return uniq([
    ...preferredWords,
    ...listOwnWords(category),
    ...getVocabulary(field, category),
    ...listOwnWords(null),
  ]);
}

/** The candidates that match the pending text and are not yet in the list. */
export function suggestWords(
  candidates: string[],
  { words, pendingText }: WordListValue,
): string[] {
  return listMatches(
    candidates.map((word) => ({ word, foldedWords: foldWords(word) })),
    pendingText,
  )
    .map(({ word }) => word)
    .filter((word) => !words.includes(word));
}
