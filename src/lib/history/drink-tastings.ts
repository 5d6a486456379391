import type { Tasting } from "@/lib/drink/tasting";
import {
  getDrinkKey,
  getUsageTable,
  type HistoryIndex,
} from "@/lib/history/history-index";
import { normalizeLine } from "@/lib/text";

type DrinkReference = Pick<Tasting, "name" | "producer" | "category">;

/** An unknown category equals every category. */
export function hasSameCategory(
  left: Pick<Tasting, "category">,
  right: Pick<Tasting, "category">,
): boolean {
  return !left.category || !right.category || left.category === right.category;
}

/** The user's tastings of this drink, of any year, in journal order. */
export function findDrinkTastings(
  index: HistoryIndex,
  drink: DrinkReference,
): Tasting[] {
  const drinkKey = getDrinkKey({
    name: normalizeLine(drink.name),
    producer: normalizeLine(drink.producer ?? ""),
  });
  const tastings = getUsageTable(index, "drink").get(drinkKey)?.tastings ?? [];
  return tastings.filter((tasting) => hasSameCategory(tasting, drink));
}

export function findOtherTastings(
  index: HistoryIndex,
  tasting: Tasting,
): Tasting[] {
  return tasting.isDrink
    ? findDrinkTastings(index, tasting).filter(({ id }) => id !== tasting.id)
    : [];
}
