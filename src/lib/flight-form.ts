import { hasAnyScore, UNSET_SCORES, type Scores } from "./scores";
import { normalizeText } from "./text";
import type { FlightItem } from "./types";

const INITIAL_ITEM_COUNT = 3;

export type FlightItemValues = Scores & {
  id: string;
  name: string;
  note: string;
};

export function getGlassName(index: number): string {
  return `Glass ${index + 1}`;
}

export function createEmptyFlightItem(id: string): FlightItemValues {
  return { id, name: "", note: "", ...UNSET_SCORES };
}

export function hasItemContent(item: FlightItemValues): boolean {
  return hasAnyScore(item) || normalizeText(item.name + item.note) !== "";
}

/** Only trailing items are dropped, so that a skipped glass keeps its number. */
export function dropTrailingEmptyItems(
  items: FlightItemValues[],
): FlightItemValues[] {
  return items.slice(0, items.findLastIndex(hasItemContent) + 1);
}

/** The editor's items for storedItems, or the initial empty items when there are none. */
export function createFlightItemValues(
  storedItems: FlightItem[],
  createId: () => string,
): FlightItemValues[] {
  if (storedItems.length === 0) {
    return Array.from({ length: INITIAL_ITEM_COUNT }, () =>
      createEmptyFlightItem(createId()),
    );
  }
  return storedItems.map(({ id, name, nose, palate, finish, note }, index) => {
    const unnamedItem = { id, name: "", nose, palate, finish, note };
    // A default name becomes a placeholder again, unless Save would then drop the item.
    const isKeptWithoutName =
      index < storedItems.length - 1 || hasItemContent(unnamedItem);
    return name === getGlassName(index) && isKeptWithoutName
      ? unnamedItem
      : { ...unnamedItem, name };
  });
}
