import { difference } from "es-toolkit/array";
import { takeFirstSorted } from "@/lib/ordering";
import { compareRecency, foldWords, type Usage } from "./usage-table";

type Matchable = { foldedWords: string };

function filterByParts<Candidate extends Matchable>(
  candidates: Candidate[],
  parts: string[],
): Candidate[] {
  return parts.reduce(
    (matches, part) =>
      matches.filter(({ foldedWords }) => foldedWords.includes(part)),
    candidates,
  );
}

/** The candidates that contain every word of query: first those where each starts a word, then, on demand, the others. */
export function* generateMatchGroups<Candidate extends Matchable>(
  candidates: Candidate[],
  query: string,
): Generator<Candidate[]> {
  const terms = foldWords(query).split(" ").filter(Boolean);
  const prefixMatches = filterByParts(
    candidates,
    terms.map((term) => ` ${term}`),
  );
  yield prefixMatches;
  yield difference(filterByParts(candidates, terms), prefixMatches);
}

export function listMatches<Candidate extends Matchable>(
  candidates: Candidate[],
  query: string,
): Candidate[] {
  return [...generateMatchGroups(candidates, query)].flat();
}

/** Up to maxCount usages, group by group, the most recent of each group first. */
export function takeRecentUsages(
  groups: Iterable<Usage[]>,
  maxCount: number,
): Usage[] {
  const usages: Usage[] = [];
  for (const group of groups) {
    usages.push(
      ...takeFirstSorted(group, maxCount - usages.length, compareRecency),
    );
    if (usages.length === maxCount) break;
  }
  return usages;
}
