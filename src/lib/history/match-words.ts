import { partition } from "es-toolkit/array";
import { takeFirstSorted } from "@/lib/ordering";
import { compareRecency, foldWords, type Usage } from "./usage-table";

/** The candidates that contain every word of query, as [word-prefix matches, other matches]. */
export function partitionMatches<Candidate extends { foldedWords: string }>(
  candidates: Iterable<Candidate>,
  query: string,
): Candidate[][] {
  const terms = foldWords(query).split(" ").filter(Boolean);
  const prefixes = terms.map((term) => ` ${term}`);
  const matches = terms.reduce(
    (remainingCandidates, term) =>
      remainingCandidates.filter(({ foldedWords }) =>
        foldedWords.includes(term),
      ),
    Array.from(candidates),
  );
  return partition(matches, ({ foldedWords }) =>
    prefixes.every((prefix) => foldedWords.includes(prefix)),
  );
}

/** Up to maxCount usages, group by group, the most recent of each group first. */
export function takeRecentUsages(groups: Usage[][], maxCount: number): Usage[] {
  const usages: Usage[] = [];
  for (const group of groups) {
    if (usages.length < maxCount)
      usages.push(
        ...takeFirstSorted(group, maxCount - usages.length, compareRecency),
      );
  }
  return usages;
}
