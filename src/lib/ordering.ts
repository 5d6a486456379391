import { compareNames } from "./text";
import type { Bottle, Entry } from "./types";

type Comparator<Item> = (left: Item, right: Item) => number;

export function compareDescending(left: string, right: string): number {
  if (left === right) return 0;
  return left > right ? -1 : 1;
}

/** Journal order: tastedOn, then createdAt, then id, each descending. */
export function compareEntries(left: Entry, right: Entry): number {
  return (
    compareDescending(left.tastedOn, right.tastedOn) ||
    compareDescending(left.createdAt, right.createdAt) ||
    compareDescending(left.id, right.id)
  );
}

/** Cellar order: by name, producer and vintage, finished bottles last. */
export function compareBottles(left: Bottle, right: Bottle): number {
  return (
    Number(left.quantity === 0) - Number(right.quantity === 0) ||
    compareNames(left, right) ||
    compareNames(
      { name: left.producer ?? "" },
      { name: right.producer ?? "" },
    ) ||
    (left.vintage ?? 0) - (right.vintage ?? 0) ||
    compareDescending(right.createdAt + right.id, left.createdAt + left.id)
  );
}

/** The index at which item keeps sortedItems sorted, after any equal item. */
export function findInsertionIndex<Item>(
  sortedItems: readonly Item[],
  item: Item,
  compare: Comparator<Item>,
): number {
  // Indexing a loaded journal appends nearly every item, so the end is tested first.
  const lastItem = sortedItems.at(-1);
  if (lastItem === undefined || compare(lastItem, item) <= 0)
    return sortedItems.length;
  let low = 0;
  let high = sortedItems.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (compare(sortedItems[middle] as Item, item) <= 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The first maxCount items in compare order, without sorting all of them. */
export function takeFirstSorted<Item>(
  items: Iterable<Item>,
  maxCount: number,
  compare: Comparator<Item>,
): Item[] {
  const firstItems: Item[] = [];
  for (const item of items) {
    const index = findInsertionIndex(firstItems, item, compare);
    if (index >= maxCount) continue;
    firstItems.splice(index, 0, item);
    firstItems.splice(maxCount);
  }
  return firstItems;
}
