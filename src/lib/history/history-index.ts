import type { EntryCategory } from "@/lib/categories";
import { foldText } from "@/lib/fold-text";
import type { Entry } from "@/lib/types";
import type { WordField } from "@/lib/word-list";
import { addUsage, removeUsage, type UsageTable } from "./usage-table";

export type LineField = "producer" | "occasion" | "location";

/** The "flight" word tables hold the words of every category; "allTags" includes examples. */
type TableName =
  "drink" | "allTags" | LineField | `${WordField}.${EntryCategory}`;

/** A mutable index of the values in the journal, updated one entry at a time. */
export type HistoryIndex = {
  entriesById: Map<string, Entry>;
  tables: Partial<Record<TableName, UsageTable>>;
};

export function createHistoryIndex(): HistoryIndex {
  return { entriesById: new Map(), tables: {} };
}

export function getUsageTable(
  index: HistoryIndex,
  tableName: TableName,
): UsageTable {
  return (index.tables[tableName] ??= new Map());
}

export function getDrinkKey({
  name,
  producer,
}: Pick<Entry, "name" | "producer">): string {
  return foldText(`${name}\n${producer ?? ""}`);
}

function visitUsages(
  entry: Entry,
  visitUsage: (tableName: TableName, key: string, text: string) => void,
): void {
  for (const tag of entry.tags) visitUsage("allTags", tag, tag);
  if (entry.isExample) return;
  const isDrink = entry.category !== "flight";
  if (isDrink) visitUsage("drink", getDrinkKey(entry), entry.name);
  for (const field of ["producer", "occasion", "location"] as const) {
    const text = entry[field];
    if (text) visitUsage(field, foldText(text), text);
  }
  for (const field of ["flavors", "tags"] as const) {
    for (const word of entry[field]) {
      visitUsage(`${field}.flight`, word, word);
      if (isDrink) visitUsage(`${field}.${entry.category}`, word, word);
    }
  }
}

export function removeFromHistory(index: HistoryIndex, entryId: string): void {
  const entry = index.entriesById.get(entryId);
  if (!entry) return;
  index.entriesById.delete(entryId);
  visitUsages(entry, (tableName, key) =>
    removeUsage(getUsageTable(index, tableName), key, entry),
  );
}

/** Adds entry, replacing any indexed entry with the same id. */
export function addToHistory(index: HistoryIndex, entry: Entry): void {
  removeFromHistory(index, entry.id);
  index.entriesById.set(entry.id, entry);
  visitUsages(entry, (tableName, key, text) =>
    addUsage(getUsageTable(index, tableName), key, text, entry),
  );
}
