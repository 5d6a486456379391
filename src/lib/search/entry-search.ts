import { uniq } from "es-toolkit/array";
import { foldText } from "@/lib/fold-text";
import { memoizeByObject } from "@/lib/memoize";
import { normalizeText } from "@/lib/text";
import type { Entry } from "@/lib/types";
import {
  containsTerm,
  getSearchText,
  type EntrySearchText,
} from "./search-text";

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

/** A list's search texts, and the result of the latest search in it. */
const getSearchState = memoizeByObject((entries: readonly Entry[]) => {
  const allTexts = entries.map(getSearchText);
  return { allTexts, terms: [] as string[], matches: allTexts };
});

/** The texts of the entries that contain every term, in their own text or that of their glasses. */
export function searchEntries(
  entries: readonly Entry[],
  terms: string[],
): EntrySearchText[] {
  const state = getSearchState(entries);
  // Typing usually extends the query, and then only the previous matches can still match.
  const isExtension = state.terms.every((earlierTerm) =>
    terms.some((term) => isNarrowerTerm(term, earlierTerm)),
  );
  state.terms = terms;
  state.matches = terms.reduce(
    (texts, term) => texts.filter((text) => containsTerm(text, term)),
    isExtension ? state.matches : state.allTexts,
  );
  return state.matches;
}

export function filterEntries(
  entries: readonly Entry[],
  terms: string[],
): Entry[] {
  return searchEntries(entries, terms).map(({ tasting }) => tasting.entry);
}
