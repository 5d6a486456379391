import { EMPTY_DRINK } from "@/lib/drink/drink-fields";
import { buildEntry, createEntryContentSchema } from "@/lib/schemas/entry";
import exampleEntries from "../../assets/example-entries.json";
import { addCalendarDays, toCalendarDate } from "./dates";
import type { Entry } from "./types";

/** The bundled examples with new ids, dated in the days before currentTime. */
export function createExampleEntries(
  currentTime: Date,
  createId: () => string,
): Entry[] {
  const schema = createEntryContentSchema(currentTime);
  const timestamp = currentTime.toISOString();

  return exampleEntries.map(({ daysAgo, flightItems = [], ...example }) => {
    const content = schema.parse({
      ...EMPTY_DRINK,
      flightCategory: null,
      ...example,
      tastedOn: addCalendarDays(toCalendarDate(currentTime), -daysAgo),
      bottleId: null,
      flightItems: flightItems.map((item, index) => ({
        ...EMPTY_DRINK,
        ...item,
        id: createId(),
        position: index + 1,
      })),
    });
    return { ...buildEntry(createId(), content, timestamp), isExample: true };
  });
}
