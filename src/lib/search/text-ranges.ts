import { foldText } from "@/lib/fold-text";

/** UTF-16 offsets: start is inclusive and end is exclusive. */
export type TextRange = { start: number; end: number };

export type MatchedText = { text: string; ranges: TextRange[] };

// What folding can resize: a character with its combining marks or trailing
// Hangul jamo, any other non-ASCII character, or an apostrophe.
const CLUSTER_PATTERN = /\P{M}?[\p{M}\u1160-\u11ff]+|[^\u0000-\u007f]|'/gu;

const EXCERPT_LEAD_LENGTH = 14;
const EXCERPT_LENGTH = 64;

/** Sorts ranges and joins those that overlap or touch. */
export function mergeRanges(ranges: TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const range of [...ranges].sort(
    (left, right) => left.start - right.start,
  )) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange && range.start <= previousRange.end)
      previousRange.end = Math.max(previousRange.end, range.end);
    else mergedRanges.push({ ...range });
  }
  return mergedRanges;
}

/** Converts ranges in foldText(text) to ranges in text, widened to whole characters. */
export function unfoldRanges(
  text: string,
  foldedRanges: TextRange[],
): TextRange[] {
  if (text.search(CLUSTER_PATTERN) === -1) return foldedRanges;

  // For each code unit of the folded text, the range of text that produced it.
  const starts: number[] = [];
  const ends: number[] = [];
  let offset = 0;
  function appendAsciiUntil(end: number) {
    for (; offset < end; offset++) {
      starts.push(offset);
      ends.push(offset + 1);
    }
  }
  for (const { 0: cluster, index } of text.matchAll(CLUSTER_PATTERN)) {
    appendAsciiUntil(index);
    offset += cluster.length;
    for (let unitCount = foldText(cluster).length; unitCount > 0; unitCount--) {
      starts.push(index);
      ends.push(offset);
    }
  }
  appendAsciiUntil(text.length);
  return foldedRanges.map(({ start, end }) => ({
    start: starts[start] ?? text.length,
    end: ends[end - 1] ?? text.length,
  }));
}

/** Moves offset back by one if it would split a surrogate pair. */
function alignToCodePoint(text: string, offset: number): number {
  return (text.codePointAt(offset - 1) ?? 0) > 0xffff ? offset - 1 : offset;
}

/** One line of text that begins up to EXCERPT_LEAD_LENGTH before the first range, at a word where possible. */
export function createExcerpt({ text, ranges }: MatchedText): MatchedText {
  const matchStart = ranges[0]?.start ?? 0;
  const leadStart = alignToCodePoint(
    text,
    Math.max(0, matchStart - EXCERPT_LEAD_LENGTH),
  );
  const start =
    leadStart === 0
      ? 0
      : leadStart + text.slice(leadStart, matchStart).search(/\s/) + 1;
  const end = alignToCodePoint(text, start + EXCERPT_LENGTH);
  const prefix = start > 0 ? "…" : "";
  const suffix = end < text.length ? "…" : "";
  const shift = prefix.length - start;
  return {
    text: prefix + text.slice(start, end).replace(/\s/g, " ") + suffix,
    ranges: ranges
      .filter((range) => range.start < end)
      .map((range) => ({
        start: range.start + shift,
        end: Math.min(range.end, end) + shift,
      })),
  };
}
