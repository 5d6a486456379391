import type { DrinkIdentity } from "@/lib/drink/drink-fields";
import { parseQuery } from "@/lib/search/entry-search";
import { foldText } from "./fold-text";
import { formatCount, joinParts } from "./text";
import type { Bottle } from "./types";

export function formatQuantity(quantity: number): string {
  return quantity === 0 ? "Finished" : formatCount(quantity, "bottle");
}

export function summarizeBottles(bottles: Bottle[]): string {
  const totalQuantity = bottles.reduce(
    (total, { quantity }) => total + quantity,
    0,
  );
  return bottles.length === 0
    ? "No bottle matches"
    : `${formatCount(totalQuantity, "bottle")} in stock`;
}

/** The bottles that contain every term of query in their name, producer, vintage, location or category. */
export function filterBottles(bottles: Bottle[], query: string): Bottle[] {
  const terms = parseQuery(query);
  if (terms.length === 0) return bottles;
  return bottles.filter(({ name, producer, vintage, location, category }) => {
    const searchText = foldText(
      [name, producer, vintage, location, category].join("\n"),
    );
    return terms.every((term) => searchText.includes(term));
  });
}

export function getBottleIdentity({
  name,
  producer,
  vintage,
}: Bottle): DrinkIdentity {
  return { name, producer, year: vintage, abv: null };
}

export function describeStock({
  producer,
  vintage,
  quantity,
  location,
}: Bottle): string {
  return joinParts([producer, vintage, formatQuantity(quantity), location]);
}
