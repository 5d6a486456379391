import { millisecondsInHour } from "date-fns/constants";
import { maxBy, takeWhile } from "es-toolkit/array";
import { pick } from "es-toolkit/object";
import { getBottleIdentity } from "@/lib/bottles";
import type { EntryCategory } from "@/lib/categories";
import { toCalendarDate } from "@/lib/dates";
import { IDENTITY_FIELDS } from "@/lib/drink/drink-fields";
import type { Tasting } from "@/lib/drink/tasting";
import type { Bottle, Entry } from "@/lib/types";
import type { EntryPrefill } from "./entry-form";

export function createDuplicatePrefill(
  entry: Entry,
  today: string,
  createId: () => string,
): EntryPrefill {
  const flightItems = entry.flightItems.map((item) => ({
    ...item,
    id: createId(),
  }));
  return { ...entry, flightItems, tastedOn: today, bottleId: null };
}

/** What "Save and add another" carries over from the saved entry. */
export function createNextEntryPrefill(entry: Entry): EntryPrefill {
  return pick(entry, ["category", "tastedOn", "occasion", "location"]);
}

export function createBottlePrefill(
  bottle: Bottle,
  today: string,
): EntryPrefill {
  return {
    ...getBottleIdentity(bottle),
    category: bottle.category,
    bottleId: bottle.id,
    tastedOn: today,
  };
}

export function createTasteAgainPrefill(
  tasting: Tasting,
  today: string,
  lastCategory: EntryCategory,
): EntryPrefill {
  const defaultCategory = lastCategory === "flight" ? "wine" : lastCategory;
  return {
    ...pick(tasting, IDENTITY_FIELDS),
    category: tasting.category ?? defaultCategory,
    tastedOn: today,
  };
}

const OCCASION_DURATION_MS = 6 * millisecondsInHour;

export function isOngoing(
  { createdAt }: Entry,
  currentTimeMs: number,
): boolean {
  return currentTimeMs - Date.parse(createdAt) <= OCCASION_DURATION_MS;
}

/** The latest own tasting of the past six hours that has an occasion or location. entries is in journal order. */
export function findOngoingEntry(
  entries: readonly Entry[],
  currentTime: Date,
): Entry | undefined {
  const startDate = toCalendarDate(
    new Date(currentTime.getTime() - OCCASION_DURATION_MS),
  );
  const candidates = takeWhile(
    entries,
    ({ tastedOn }) => tastedOn >= startDate,
  ).filter(
    (entry) =>
      !entry.isExample &&
      (entry.occasion ?? entry.location) !== null &&
      isOngoing(entry, currentTime.getTime()),
  );
  return maxBy(candidates, ({ createdAt }) => Date.parse(createdAt));
}
