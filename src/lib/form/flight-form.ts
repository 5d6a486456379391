import { pick, pickBy } from "es-toolkit/object";
import { DRINK_FIELDS } from "@/lib/drink/drink-fields";
import { getGlassName } from "@/lib/drink/tasting";
import { MAX_FLIGHT_ITEM_COUNT } from "@/lib/schemas/entry";
import { normalizeText } from "@/lib/text";
import type { FlightItem } from "@/lib/types";
import {
  createDrinkValues,
  EMPTY_DRINK_VALUES,
  hasAnyValue,
  type DrinkValues,
} from "./drink-form";

const INITIAL_ITEM_COUNT = 3;

export type FlightItemValues = DrinkValues & {
  id: string;
  position: number;
  /** True for the initial items of a new flight, which the user did not ask for. */
  isPlaceholder: boolean;
  note: string;
};

export function createEmptyFlightItem(
  id: string,
  position: number,
): FlightItemValues {
  return {
    ...EMPTY_DRINK_VALUES,
    id,
    position,
    isPlaceholder: false,
    note: "",
  };
}

export function hasItemContent(item: FlightItemValues): boolean {
  return hasAnyValue(item, DRINK_FIELDS) || normalizeText(item.note) !== "";
}

/** The items that Save stores. */
export function dropUnusedPlaceholders(
  items: FlightItemValues[],
): FlightItemValues[] {
  return items.slice(
    0,
    items.findLastIndex((item) => !item.isPlaceholder || hasItemContent(item)) +
      1,
  );
}

export function getDefaultFlightTitle(itemCount: number): string {
  return `Flight of ${itemCount}`;
}

/** The highest position plus one, or the first gap once that passes the limit; undefined for a full flight. */
export function findNextPosition(
  items: FlightItemValues[],
): number | undefined {
  if (items.length >= MAX_FLIGHT_ITEM_COUNT) return undefined;
  const highestPosition = items.at(-1)?.position ?? 0;
  return highestPosition < MAX_FLIGHT_ITEM_COUNT
    ? highestPosition + 1
    : items.findIndex(({ position }, index) => position > index + 1) + 1;
}

export function insertFlightItem(
  items: FlightItemValues[],
  item: FlightItemValues,
): FlightItemValues[] {
  return [...items, item].sort((left, right) => left.position - right.position);
}

/** The editor's items for storedItems, or the initial placeholders when there are none. */
export function createFlightItemValues(
  storedItems: FlightItem[],
  createId: () => string,
): FlightItemValues[] {
  if (storedItems.length === 0) {
    return Array.from({ length: INITIAL_ITEM_COUNT }, (_, index) => ({
      ...createEmptyFlightItem(createId(), index + 1),
      isPlaceholder: true,
    }));
  }
  return storedItems.map((item) => ({
    ...createEmptyFlightItem(item.id, item.position),
    ...createDrinkValues(item),
    name: item.name === getGlassName(item.position) ? "" : item.name,
    note: item.note,
  }));
}

/** Until one glass is in use, every placeholder counts. */
export function countUsedItems(items: FlightItemValues[]): number {
  return dropUnusedPlaceholders(items).length || items.length;
}

/** Gives the flight's producer and year to every glass in use. A blank one changes nothing. */
export function applyToGlasses(
  items: FlightItemValues[],
  flight: Pick<DrinkValues, "producer" | "year">,
): FlightItemValues[] {
  const sharedValues = pickBy(
    pick(flight, ["producer", "year"]),
    (text) => text.trim() !== "",
  );
  const usedCount = countUsedItems(items);
  return items.map((item, index) =>
    index < usedCount ? { ...item, ...sharedValues } : item,
  );
}
