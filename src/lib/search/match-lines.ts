import type { FieldMatch } from "./field-matches";
import { createExcerpt } from "./text-ranges";

const MAX_LINE_COUNT = 4;

// A row shows about this many characters of each field at the smallest screen width.
const VISIBLE_LENGTHS: Partial<Record<FieldMatch["field"], number>> = {
  name: 40,
  producer: 14,
  year: 4,
};

function isVisibleInRow({ field, isOwn, ranges }: FieldMatch): boolean {
  return (
    isOwn && ranges.some(({ start }) => start < (VISIBLE_LENGTHS[field] ?? 0))
  );
}

/** An excerpt of each match that the row's first two lines do not already show. */
export function listMatchLines(matches: FieldMatch[]): FieldMatch[] {
  return matches
    .filter((match) => !isVisibleInRow(match))
    .slice(0, MAX_LINE_COUNT)
    .map((match) => ({ ...match, ...createExcerpt(match) }));
}
