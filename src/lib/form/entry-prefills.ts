import { pick } from "es-toolkit/object";
import { getBottleIdentity } from "@/lib/bottles";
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
