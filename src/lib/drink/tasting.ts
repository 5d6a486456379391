import { pick } from "es-toolkit/object";
import { getDrinkCategory, type DrinkCategory } from "@/lib/categories";
import { memoizeByObject } from "@/lib/memoize";
import {
  computeEntryScore,
  computeOverallScore,
  findHighestItems,
  formatScore,
  type Score,
} from "@/lib/scores";
import { formatCount, joinParts } from "@/lib/text";
import type { Entry } from "@/lib/types";
import { DRINK_FIELDS, type Drink } from "./drink-fields";

const UNNAMED_GLASS_PATTERN = /^Glass \d+$/;

/** One drink tasted once: a single entry, or one glass of a flight. */
export type Tasting = Drink & {
  /** The id of the glass, or of the entry. */
  id: string;
  entry: Entry;
  glassNumber: number | null;
  /** Null when it is unknown. */
  category: DrinkCategory | null;
  notes: string;
  score: Score;
  /** False for an unnamed glass and for a flight as a whole, which match no other tasting. */
  isDrink: boolean;
};

export function getGlassName(position: number): string {
  return `Glass ${position}`;
}

/** The entry as one list row: a single entry's tasting, or a flight with its mean score. */
export const summarizeEntry = memoizeByObject((entry: Entry): Tasting => ({
  ...pick(entry, DRINK_FIELDS),
  id: entry.id,
  entry,
  glassNumber: null,
  category: getDrinkCategory(entry),
  notes: entry.notes,
  score: computeEntryScore(entry),
  isDrink: entry.category !== "flight",
}));

/** Never empty: a flight without glasses is one unscored tasting. */
export const listTastings = memoizeByObject((entry: Entry): Tasting[] => {
  if (entry.flightItems.length === 0) return [summarizeEntry(entry)];
  return entry.flightItems.map((item) => ({
    ...pick(item, DRINK_FIELDS),
    id: item.id,
    entry,
    glassNumber: item.position,
    category: entry.flightCategory,
    notes: item.note,
    score: computeOverallScore(item),
    isDrink: !UNNAMED_GLASS_PATTERN.test(item.name),
  }));
});

export function listGlasses(entry: Entry): Tasting[] {
  return listTastings(entry).filter(({ glassNumber }) => glassNumber !== null);
}

/** For a glass, its flight's title; for a flight, its glass count and best glass; otherwise empty. */
export function describeFlightRole({ entry, glassNumber }: Tasting): string {
  if (glassNumber !== null) return `In ${entry.name}`;
  if (entry.category !== "flight") return "";
  const glasses = listGlasses(entry);
  const [bestGlass] = findHighestItems(glasses);
  return joinParts([
    formatCount(glasses.length, "glass", "glasses"),
    bestGlass
      ? `best ${formatScore(bestGlass.score)}, ${bestGlass.name}`
      : null,
  ]);
}
