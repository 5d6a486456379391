import type { DrinkCategory } from "@/lib/categories";
import type { Drink } from "@/lib/drink/drink-fields";
import {
  listTastings,
  summarizeEntry,
  type Tasting,
} from "@/lib/drink/tasting";
import { foldText } from "@/lib/fold-text";
import { getOrCreate, memoizeByObject } from "@/lib/memoize";
import type { Entry } from "@/lib/types";
import type { WordField } from "@/lib/word-list";
import { updateUsageTable, type Usage, type UsageTable } from "./usage-table";

export type LineField = "producer" | "occasion" | "location";

/** The "all" word tables hold the words of every category; "topTags" includes examples. */
type TableName =
  "drink" | "topTags" | LineField | `${WordField}.${DrinkCategory | "all"}`;

/** The distinct values in entries. It is immutable, and depends on nothing but entries. */
export type HistoryIndex = {
  entries: readonly Entry[];
  tables: Partial<Record<TableName, UsageTable>>;
};

export const EMPTY_HISTORY_INDEX: HistoryIndex = { entries: [], tables: {} };

export function getUsageTable(
  index: HistoryIndex,
  tableName: TableName,
): UsageTable {
  return index.tables[tableName] ?? new Map();
}

const listTableUsages = memoizeByObject((table: UsageTable) => [
  ...table.values(),
]);

/** A cached array, which the caller must not change. */
export function listUsages(index: HistoryIndex, tableName: TableName): Usage[] {
  return listTableUsages(getUsageTable(index, tableName));
}

export function getDrinkKey({
  name,
  producer,
}: Pick<Drink, "name" | "producer">): string {
  return foldText(`${name}\n${producer ?? ""}`);
}

function visitUsages(
  entry: Entry,
  visitUsage: (tableName: TableName, key: string, tasting: Tasting) => void,
): void {
  const summary = summarizeEntry(entry);
  for (const tag of entry.tags) visitUsage("topTags", tag, summary);
  if (entry.isExample) return;

  for (const tasting of new Set([summary, ...listTastings(entry)])) {
    if (tasting.isDrink) visitUsage("drink", getDrinkKey(tasting), tasting);
    if (tasting.producer)
      visitUsage("producer", foldText(tasting.producer), tasting);
  }
  for (const field of ["occasion", "location"] as const) {
    const text = entry[field];
    if (text) visitUsage(field, foldText(text), summary);
  }
  for (const field of ["flavors", "tags"] as const) {
    for (const word of entry[field]) {
      visitUsage(`${field}.all`, word, summary);
      if (summary.category)
        visitUsage(`${field}.${summary.category}`, word, summary);
    }
  }
}

/** The entries that only one array contains, by identity. */
function diffEntries(
  oldEntries: readonly Entry[],
  newEntries: readonly Entry[],
) {
  const maxCommonCount = Math.min(oldEntries.length, newEntries.length);
  let prefixCount = 0;
  let suffixCount = 0;
  while (
    prefixCount < maxCommonCount &&
    oldEntries[prefixCount] === newEntries[prefixCount]
  )
    prefixCount++;
  while (
    prefixCount + suffixCount < maxCommonCount &&
    oldEntries.at(-1 - suffixCount) === newEntries.at(-1 - suffixCount)
  )
    suffixCount++;

  const removedEntries = new Set(
    oldEntries.slice(prefixCount, oldEntries.length - suffixCount),
  );
  const addedEntries = newEntries
    .slice(prefixCount, newEntries.length - suffixCount)
    .filter((entry) => !removedEntries.delete(entry));
  return { addedEntries, removedEntries };
}

/**
 * Moves index toward the index of entries, adding about batchSize entries at most. The result
 * indexes a prefix of entries, and is complete when its entries field is that same array.
 */
export function updateHistoryIndex(
  index: HistoryIndex,
  entries: readonly Entry[],
  batchSize = Infinity,
): HistoryIndex {
  const maxEntryCount = index.entries.length + batchSize;
  const indexedEntries =
    entries.length > maxEntryCount ? entries.slice(0, maxEntryCount) : entries;
  const { addedEntries, removedEntries } = diffEntries(
    index.entries,
    indexedEntries,
  );
  if (removedEntries.size > batchSize)
    return updateHistoryIndex(EMPTY_HISTORY_INDEX, entries, batchSize);

  const additionsByTable = new Map<TableName, Map<string, Tasting[]>>();
  function getAdditions(tableName: TableName, key: string): Tasting[] {
    const additionsByKey = getOrCreate(
      additionsByTable,
      tableName,
      () => new Map<string, Tasting[]>(),
    );
    return getOrCreate(additionsByKey, key, () => []);
  }
  for (const entry of removedEntries) visitUsages(entry, getAdditions);
  for (const entry of addedEntries)
    visitUsages(entry, (tableName, key, tasting) =>
      getAdditions(tableName, key).push(tasting),
    );

  const tables = { ...index.tables };
  for (const [tableName, additionsByKey] of additionsByTable) {
    const table = updateUsageTable(
      getUsageTable(index, tableName),
      additionsByKey,
      removedEntries,
    );
    tables[tableName] = table.size > 0 ? table : undefined;
  }
  return { entries: indexedEntries, tables };
}
