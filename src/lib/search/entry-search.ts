import { uniq } from "es-toolkit/array";
import { foldText } from "@/lib/fold-text";
import { normalizeText } from "@/lib/text";
import type { Entry } from "@/lib/types";
import { containsTerm, getSearchText } from "./search-text";

const YEAR_PATTERN = /^\d{4}$/;

/** The distinct folded terms of query. */
export function parseQuery(query: string): string[] {
  return uniq(foldText(normalizeText(query)).split(/[\s,;，；、]+/)).filter(
    Boolean,
  );
}

/** Whether everything that matches term also matches earlierTerm. A year matches "2019" but not "201". */
function isNarrowerTerm(term: string, earlierTerm: string): boolean {
  return YEAR_PATTERN.test(term)
    ? term === earlierTerm
    : term.includes(earlierTerm);
}

type FilterResult = { terms: string[]; matchingEntries: readonly Entry[] };
const latestResultByList = new WeakMap<readonly Entry[], FilterResult>();

/** The entries that contain every term, in their own text or that of their glasses. */
export function filterEntries(
  entries: readonly Entry[],
  terms: string[],
): readonly Entry[] {
  // Typing usually extends the query, and then only the previous matches can still match.
  const previousResult = latestResultByList.get(entries);
  const isExtension = previousResult?.terms.every((earlierTerm) =>
    terms.some((term) => isNarrowerTerm(term, earlierTerm)),
  );
  const matchingEntries = terms.reduce(
    (candidates, term) =>
      candidates.filter((entry) => containsTerm(getSearchText(entry), term)),
    previousResult && isExtension ? previousResult.matchingEntries : entries,
  );
  latestResultByList.set(entries, { terms, matchingEntries });
  return matchingEntries;
}
