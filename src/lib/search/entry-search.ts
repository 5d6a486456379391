import Fuse from "fuse.js";
import { foldText } from "@/lib/fold-text";
import { normalizeText } from "@/lib/text";
import type { Entry } from "@/lib/types";
import {
  mergeRanges,
  unfoldRanges,
  type MatchedText,
  type TextRange,
} from "./text-ranges";

export type SearchField =
  "name" | "itemName" | "producer" | "flavors" | "tags" | "occasion" | "notes";

export type FieldMatch = MatchedText & { field: SearchField };

// Terms contain no whitespace, so none matches across two joined values.
const VALUE_SEPARATOR = "\n";

function listSearchValues(
  entry: Entry,
): { field: SearchField; text: string }[] {
  const textsByField: [SearchField, (string | null)[]][] = [
    ["name", [entry.name]],
    ["itemName", entry.flightItems.map(({ name }) => name)],
    ["producer", [entry.producer]],
    ["flavors", entry.flavors],
    ["tags", entry.tags],
    ["occasion", [entry.occasion]],
    ["notes", [entry.notes, ...entry.flightItems.map(({ note }) => note)]],
  ];
  return textsByField.flatMap(([field, texts]) =>
    texts.flatMap((text) => (text ? { field, text } : [])),
  );
}

// Entries are immutable, so a changed entry is a new key.
const searchTextCache = new WeakMap<Entry, string>();

/** The folded text of every searched field, cached per entry. */
export function getSearchText(entry: Entry): string {
  let searchText = searchTextCache.get(entry);
  if (searchText === undefined) {
    searchText = foldText(
      listSearchValues(entry)
        .map(({ text }) => text)
        .join(VALUE_SEPARATOR),
    );
    searchTextCache.set(entry, searchText);
  }
  return searchText;
}

/** The distinct folded terms of query. */
export function parseQuery(query: string): string[] {
  return [...new Set(foldText(normalizeText(query)).split(/\s+/))].filter(
    Boolean,
  );
}

type FilterResult = { terms: string[]; matchingEntries: readonly Entry[] };

const latestResultByList = new WeakMap<readonly Entry[], FilterResult>();

/** The entries that contain every term. This is the prefilter for findFieldMatches. */
export function filterEntries(
  entries: readonly Entry[],
  terms: string[],
): readonly Entry[] {
  // Typing usually extends the query, and then only the previous matches can still match.
  const previous = latestResultByList.get(entries);
  const isExtension = previous?.terms.every((previousTerm) =>
    terms.some((term) => term.includes(previousTerm)),
  );
  const matchingEntries = terms.reduce(
    (candidates, term) =>
      candidates.filter((entry) => getSearchText(entry).includes(term)),
    previous && isExtension ? previous.matchingEntries : entries,
  );
  latestResultByList.set(entries, { terms, matchingEntries });
  return matchingEntries;
}

/** Replaces the two operators that Fuse parses inside a quoted term with noncharacters of equal length. */
function escapeFuseSyntax(text: string): string {
  return text.replaceAll('"', "\ufdd0").replaceAll("|", "\ufdd1");
}

/** The values of entry that contain a term, in field order, with ranges in the original text. */
export function findFieldMatches(entry: Entry, terms: string[]): FieldMatch[] {
  const values = listSearchValues(entry);
  const fuse = new Fuse(
    values.map(({ text }) => escapeFuseSyntax(foldText(text))),
    {
      useExtendedSearch: true,
      includeMatches: true,
      isCaseSensitive: true,
      ignoreFieldNorm: true,
      shouldSort: false,
    },
  );
  const results = terms.flatMap((term) =>
    fuse.search(`'"${escapeFuseSyntax(term)}"`),
  );
  return values.flatMap((value, valueIndex) => {
    const foldedRanges = results
      .filter(({ refIndex }) => refIndex === valueIndex)
      .flatMap(({ matches = [] }) => matches.flatMap(({ indices }) => indices))
      .map(([start, lastIndex]): TextRange => ({ start, end: lastIndex + 1 }));
    if (foldedRanges.length === 0) return [];
    return {
      ...value,
      ranges: mergeRanges(unfoldRanges(value.text, foldedRanges)),
    };
  });
}
