import { formatAbv } from "@/lib/drink/drink-fields";
import { listGlasses, type Tasting } from "@/lib/drink/tasting";
import { formatCalendarDate } from "./dates";
import {
  formatScore,
  MAX_SCORE,
  SCORE_DIMENSIONS,
  SCORE_LABELS,
  sortByScore,
} from "./scores";
import { joinParts } from "./text";

export const SHARE_FAILURE_MESSAGE =
  "Couldn’t open the share sheet. Try Share again.";

function joinLines(lines: (string | false)[]): string {
  return lines.filter(Boolean).join("\n");
}

function formatTasting(tasting: Tasting): string {
  const { name, producer, year, abv, score, notes } = tasting;
  const scoreLines = SCORE_DIMENSIONS.map((dimension) => {
    const text = joinParts([
      tasting[dimension]?.toFixed(1) ?? null,
      tasting[`${dimension}Note`],
    ]);
    return text && `${SCORE_LABELS[dimension]}: ${text}`;
  });
  return joinLines([
    score === null ? name : `${name}: ${formatScore(score)}/${MAX_SCORE}`,
    joinParts([producer, year, formatAbv(abv)]),
    ...scoreLines,
    notes,
  ]);
}

/** A tasting, or a flight with its glasses ranked, as plain text. The location is left out. */
export function formatShareText(tasting: Tasting): string {
  const { entry, glassNumber } = tasting;
  const isWholeEntry = glassNumber === null;
  const glasses = isWholeEntry ? sortByScore(listGlasses(entry)) : [];
  const context = joinLines([
    isWholeEntry &&
      entry.flavors.length > 0 &&
      `Flavors: ${entry.flavors.join(", ")}`,
    isWholeEntry && entry.tags.length > 0 && `Tags: ${entry.tags.join(", ")}`,
    joinParts([`Tasted ${formatCalendarDate(entry.tastedOn)}`, entry.occasion]),
  ]);
  return [formatTasting(tasting), ...glasses.map(formatTasting), context].join(
    "\n\n",
  );
}
