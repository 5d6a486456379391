import Fuse from "fuse.js";
import { listGlasses, summarizeEntry, type Tasting } from "@/lib/drink/tasting";
import { foldText } from "@/lib/fold-text";
import { memoizeByObject } from "@/lib/memoize";
import { listSearchValues, type SearchValue } from "./search-text";
import {
  mergeRanges,
  unfoldRanges,
  type MatchedText,
  type TextRange,
} from "./text-ranges";

/** isOwn is false for a value of the row's flight, or of one of its glasses. */
export type FieldMatch = MatchedText & SearchValue & { isOwn: boolean };

const FUSE_OPTIONS = {
  useExtendedSearch: true,
  includeMatches: true,
  isCaseSensitive: true,
};

/** Replaces the two operators that Fuse parses inside a quoted term with noncharacters of equal length. */
function escapeFuseSyntax(text: string): string {
  return text.replaceAll('"', "\ufdd0").replaceAll("|", "\ufdd1");
}

const listRowValues = memoizeByObject((row: Tasting) => {
  const [relativeLabel, relatives] =
    row.glassNumber === null
      ? ["Glass", listGlasses(row.entry)]
      : ["Flight", [summarizeEntry(row.entry)]];
  return [row, ...relatives].flatMap((tasting) =>
    listSearchValues(tasting).map((value) => ({
      ...value,
      label:
        tasting !== row && value.field === "name" ? relativeLabel : value.label,
      isOwn: tasting === row,
      foldedText: foldText(value.text),
    })),
  );
});

function findTermRanges(foldedText: string, term: string): TextRange[] {
  const { indices = [] } = Fuse.match(
    `'"${escapeFuseSyntax(term)}"`,
    escapeFuseSyntax(foldedText),
    FUSE_OPTIONS,
  );
  return indices.map(([start, lastIndex]) => ({ start, end: lastIndex + 1 }));
}

function matchRowValues(row: Tasting, terms: string[]): FieldMatch[] {
  return listRowValues(row).flatMap((value) => {
    const { field, text, foldedText } = value;
    const foldedRanges = terms
      .filter((term) =>
        field === "year" ? foldedText === term : foldedText.includes(term),
      )
      .flatMap((term) => findTermRanges(foldedText, term));
    return foldedRanges.length === 0
      ? []
      : { ...value, ranges: mergeRanges(unfoldRanges(text, foldedRanges)) };
  });
}

// Several texts of one row ask for the same matches.
const getRowMatcher = memoizeByObject((terms: string[]) =>
  memoizeByObject((row: Tasting) => matchRowValues(row, terms)),
);

/** The values of a list row that contain a term, in field order, with ranges in the original text. */
export function findFieldMatches(row: Tasting, terms: string[]): FieldMatch[] {
  return getRowMatcher(terms)(row);
}
