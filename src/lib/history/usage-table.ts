import { foldText } from "@/lib/fold-text";
import { compareEntries, findInsertionIndex } from "@/lib/ordering";
import type { Entry } from "@/lib/types";

/** One distinct value, such as a drink or a tag, and the entries that use it. */
export type Usage = {
  key: string;
  /** The result of foldWords, for matching typed text. */
  foldedWords: string;
  /** In journal order, so the first is the most recent. */
  entries: [Entry, ...Entry[]];
};

export type UsageTable = Map<string, Usage>;

/** Folded text without punctuation, with a space before each word: "Bee's Knees" gives " bees knees". */
export function foldWords(text: string): string {
  return ` ${foldText(text)}`.replaceAll("'", "").replace(/[\s\p{P}]+/gu, " ");
}

export function addUsage(
  table: UsageTable,
  key: string,
  text: string,
  entry: Entry,
): void {
  const entries = table.get(key)?.entries;
  if (entries)
    entries.splice(
      findInsertionIndex(entries, entry, compareEntries),
      0,
      entry,
    );
  else table.set(key, { key, foldedWords: foldWords(text), entries: [entry] });
}

export function removeUsage(
  table: UsageTable,
  key: string,
  entry: Entry,
): void {
  const entries = table.get(key)?.entries;
  if (entries && entries.length > 1) entries.splice(entries.indexOf(entry), 1);
  else table.delete(key);
}

export function compareRecency(left: Usage, right: Usage): number {
  return compareEntries(left.entries[0], right.entries[0]);
}

export function compareFrequency(left: Usage, right: Usage): number {
  return (
    right.entries.length - left.entries.length || compareRecency(left, right)
  );
}
