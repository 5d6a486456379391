import { difference, uniq } from "es-toolkit/array";
import { pick } from "es-toolkit/object";
import { getBottleIdentity } from "@/lib/bottles";
import type { DrinkCategory } from "@/lib/categories";
import { IDENTITY_FIELDS, type DrinkIdentity } from "@/lib/drink/drink-fields";
import type { Tasting } from "@/lib/drink/tasting";
import type { DrinkValues } from "@/lib/form/drink-form";
import {
  getDrinkKey,
  listUsages,
  type HistoryIndex,
} from "@/lib/history/history-index";
import { memoizeByObject } from "@/lib/memoize";
import type { Score } from "@/lib/scores";
import type { Bottle } from "@/lib/types";
import { findDrinkTastings, hasSameCategory } from "./drink-tastings";
import {
  generateMatchGroups,
  listMatches,
  takeRecentUsages,
} from "./match-words";
import { foldWords, type Usage } from "./usage-table";

const MAX_TASTING_COUNT = 5;
const MAX_BOTTLE_COUNT = 2;

export type DrinkSuggestion = DrinkIdentity & {
  category: DrinkCategory | null;
  /** Set for a bottle in stock. */
  bottleId: string | null;
  lastScore: Score;
};

/** The latest tasting of each known category, with that category when the tasting itself has none. */
function listDistinctDrinks({ tastings }: Usage): DrinkSuggestion[] {
  const knownCategories = uniq(
    tastings.flatMap(({ category }) => category ?? []),
  );
  return (knownCategories.length > 0 ? knownCategories : [null]).map(
    (category) => {
      const drinkTastings = tastings.filter((tasting) =>
        hasSameCategory(tasting, { category }),
      );
      return {
        ...pick(drinkTastings[0] ?? tastings[0], IDENTITY_FIELDS),
        category,
        bottleId: null,
        lastScore: findLastScore(drinkTastings),
      };
    },
  );
}

export function findLastScore(tastings: Tasting[]): Score {
  return tastings.find(({ score }) => score !== null)?.score ?? null;
}

const createBottleCandidate = memoizeByObject((bottle: Bottle) => ({
  bottle,
  foldedWords: foldWords(getDrinkKey(bottle)),
}));

export function createBottleSuggestion(bottle: Bottle): DrinkSuggestion {
  return {
    ...getBottleIdentity(bottle),
    category: bottle.category,
    bottleId: bottle.id,
    lastScore: null,
  };
}

/** Groups of matches for name, best first. The candidates that also match producer precede the others. */
function rankMatches<Candidate extends { foldedWords: string }>(
  candidates: Candidate[],
  name: string,
  producer: string,
): Iterable<Candidate[]> {
  if (producer.trim() === "") return generateMatchGroups(candidates, name);
  const groups = [...generateMatchGroups(candidates, name)];
  const producerGroups = groups.map((group) => listMatches(group, producer));
  return [
    ...producerGroups,
    ...groups.map((group) => difference(group, producerGroups.flat())),
  ];
}

/** Earlier drinks, then bottles in stock, whose name and producer together contain every word of the typed name. */
export function suggestDrinks(
  index: HistoryIndex,
  bottles: Bottle[],
  { name, producer }: Pick<DrinkValues, "name" | "producer">,
): DrinkSuggestion[] {
  const usages = takeRecentUsages(
    rankMatches(listUsages(index, "drink"), name, producer),
    MAX_TASTING_COUNT,
  );
  const stockedBottles = bottles
    .filter(({ quantity }) => quantity > 0)
    .map(createBottleCandidate);
  return [
    ...usages.flatMap(listDistinctDrinks).slice(0, MAX_TASTING_COUNT),
    ...[...rankMatches(stockedBottles, name, producer)]
      .flat()
      .slice(0, MAX_BOTTLE_COUNT)
      .map(({ bottle }) => ({
        ...createBottleSuggestion(bottle),
        lastScore: findLastScore(findDrinkTastings(index, bottle)),
      })),
  ];
}
