import type { FieldMatch, SearchField } from "./entry-search";
import { createExcerpt, type MatchedText } from "./text-ranges";

const MAX_LINE_COUNT = 4;
// A row shows about this much of its name and producer at the smallest screen width.
const VISIBLE_LINE_LENGTH = 24;

const FIELD_LABELS: Record<SearchField, string> = {
  name: "Name",
  itemName: "Glass",
  producer: "Producer",
  flavors: "Flavor",
  tags: "Tag",
  occasion: "Occasion",
  notes: "Notes",
};

function isVisibleInRow({ field, ranges }: FieldMatch): boolean {
  return (
    (field === "name" || field === "producer") &&
    ranges.some(({ start }) => start < VISIBLE_LINE_LENGTH)
  );
}

/** A labeled excerpt for each match that the row's name and producer lines do not already show. */
export function listMatchLines(
  matches: FieldMatch[],
): (MatchedText & { label: string })[] {
  return matches
    .filter((match) => !isVisibleInRow(match))
    .slice(0, MAX_LINE_COUNT)
    .map((match) => ({
      label: FIELD_LABELS[match.field],
      ...createExcerpt(match),
    }));
}
