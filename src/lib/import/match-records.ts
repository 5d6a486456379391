import { groupBy } from "es-toolkit/array";
import { formatCalendarDate } from "@/lib/dates";
import {
  listTastings,
  summarizeEntry,
  type Tasting,
} from "@/lib/drink/tasting";
import { foldText } from "@/lib/fold-text";
import { getDrinkKey } from "@/lib/history/history-index";
import { memoizeByObject } from "@/lib/memoize";
import type { BottleContent } from "@/lib/schemas/bottle";
import { SCORE_DIMENSIONS, SCORE_NOTE_FIELDS } from "@/lib/scores";
import type { Entry } from "@/lib/types";

export type ImportedTasting = { entry: Entry; isUndated: boolean };

const getIdentityKey = memoizeByObject(
  (tasting: Tasting) => `${getDrinkKey(tasting)}\n${tasting.year}`,
);

function getTastingKey(
  tasting: Tasting,
  includesDate: boolean,
  includesContent: boolean,
): string {
  const content = includesContent
    ? [...SCORE_DIMENSIONS, ...SCORE_NOTE_FIELDS, "notes" as const].map(
        (field) => tasting[field],
      )
    : [];
  return JSON.stringify([
    getIdentityKey(tasting),
    includesDate && tasting.entry.tastedOn,
    content,
  ]);
}

/** The rows that pair with no existing tasting. Each tasting pairs with one row, those with equal scores and notes first. */
export function findNewTastings<Row extends ImportedTasting>(
  rows: Row[],
  existingEntries: readonly Entry[],
): Row[] {
  const rowKeys = new Set(
    rows.map(({ entry }) => getIdentityKey(summarizeEntry(entry))),
  );
  const unpairedTastings = new Set(
    existingEntries
      .flatMap(listTastings)
      .filter(
        (tasting) =>
          tasting.isDrink &&
          !tasting.entry.isExample &&
          rowKeys.has(getIdentityKey(tasting)),
      ),
  );
  let unpairedRows = rows;

  for (const includesContent of [true, false]) {
    for (const includesDate of [true, false]) {
      if (unpairedTastings.size === 0) return unpairedRows;
      const tastingsByKey = groupBy([...unpairedTastings], (tasting) =>
        getTastingKey(tasting, includesDate, includesContent),
      );
      unpairedRows = unpairedRows.filter(({ entry, isUndated }) => {
        if (isUndated === includesDate) return true;
        const tasting =
          tastingsByKey[
            getTastingKey(summarizeEntry(entry), includesDate, includesContent)
          ]?.pop();
        return !tasting || !unpairedTastings.delete(tasting);
      });
    }
  }
  return unpairedRows;
}

export function getBottleKey(bottle: BottleContent): string {
  return JSON.stringify([
    getDrinkKey(bottle),
    bottle.vintage,
    foldText(bottle.location ?? ""),
  ]);
}

/** One bottle for two equal rows of a table without a quantity column. A second date goes into the notes. */
export function mergeBottles(
  first: BottleContent,
  second: BottleContent,
): BottleContent {
  const acquiredOn = first.acquiredOn ?? second.acquiredOn;
  const dateLine =
    second.acquiredOn && second.acquiredOn !== acquiredOn
      ? `Also acquired ${formatCalendarDate(second.acquiredOn)}`
      : "";
  const existingLines = first.notes.split("\n");
  const newLines = [...second.notes.split("\n"), dateLine].filter(
    (line) => line && !existingLines.includes(line),
  );
  return {
    ...first,
    acquiredOn,
    quantity: first.quantity + second.quantity,
    notes: [first.notes, ...newLines].join("\n"),
  };
}
