import { z } from "zod";
import exampleEntries from "../../assets/example-entries.json";
import { ENTRY_CATEGORIES } from "./categories";
import { addCalendarDays, toCalendarDate } from "./dates";
import type { Entry } from "./types";

/** The bundled examples with new ids, dated in the days before currentTime. */
export function createExampleEntries(
  currentTime: Date,
  createId: () => string,
): Entry[] {
  const timestamp = currentTime.toISOString();
  return exampleEntries.map(({ daysAgo, ...example }) => {
    const id = createId();
    return {
      ...example,
      id,
      category: z.enum(ENTRY_CATEGORIES).parse(example.category),
      tastedOn: addCalendarDays(toCalendarDate(currentTime), -daysAgo),
      bottleId: null,
      isExample: true,
      createdAt: timestamp,
      updatedAt: timestamp,
      flightItems: example.flightItems.map((item, index) => ({
        ...item,
        id: createId(),
        entryId: id,
        position: index + 1,
      })),
    };
  });
}
