import type { Tasting } from "@/lib/drink/tasting";
import { foldText } from "@/lib/fold-text";
import {
  compareDescending,
  compareEntries,
  findInsertionIndex,
} from "@/lib/ordering";
import type { Entry } from "@/lib/types";

/** One distinct value, such as a drink or a tag, and the tastings that use it. */
export type Usage = {
  key: string;
  /** The result of foldWords, for matching typed text. */
  foldedWords: string;
  /** In journal order, so the first is the most recent. */
  tastings: readonly [Tasting, ...Tasting[]];
};

export type UsageTable = ReadonlyMap<string, Usage>;

/** Folded text without punctuation, with a space before each word: "Bee's Knees" gives " bees knees". */
export function foldWords(text: string): string {
  return ` ${foldText(text)}`.replace(/[\s\p{P}]+/gu, " ");
}

function compareTastings(left: Tasting, right: Tasting): number {
  return (
    compareEntries(left.entry, right.entry) ||
    Number(left.glassNumber) - Number(right.glassNumber)
  );
}

/** A copy of table. For each key of additionsByKey, it loses the tastings of removedEntries and gains the listed ones. */
export function updateUsageTable(
  table: UsageTable,
  additionsByKey: Map<string, Tasting[]>,
  removedEntries: Set<Entry>,
): UsageTable {
  const nextTable = new Map(table);
  for (const [key, additions] of additionsByKey) {
    const usage = table.get(key);
    const storedTastings = usage?.tastings ?? [];
    const tastings =
      removedEntries.size > 0
        ? storedTastings.filter(({ entry }) => !removedEntries.has(entry))
        : storedTastings.slice();
    for (const tasting of additions)
      tastings.splice(
        findInsertionIndex(tastings, tasting, compareTastings),
        0,
        tasting,
      );

    if (tastings.length === 0) nextTable.delete(key);
    else
      nextTable.set(key, {
        key,
        foldedWords: usage?.foldedWords ?? foldWords(key),
        tastings: tastings as [Tasting],
      });
  }
  return nextTable;
}

export function compareRecency(left: Usage, right: Usage): number {
  return compareTastings(left.tastings[0], right.tastings[0]);
}

export function compareFrequency(left: Usage, right: Usage): number {
  return (
    right.tastings.length - left.tastings.length ||
    compareRecency(left, right) ||
    compareDescending(right.key, left.key)
  );
}
