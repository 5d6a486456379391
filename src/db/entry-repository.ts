import { compareEntries } from "@/lib/ordering";
import type { Entry } from "@/lib/types";
import { groupRows } from "./group-rows";
import type { Database, EntryTableRow } from "./tables";

function toEntryRow({
  flightItems: _flightItems,
  ...entry
}: Entry): EntryTableRow {
  return {
    ...entry,
    flavors: JSON.stringify(entry.flavors),
    tags: JSON.stringify(entry.tags),
    isExample: Number(entry.isExample),
  };
}

/** Every entry with its flight items, in journal order. */
export async function listEntries(database: Database): Promise<Entry[]> {
  const rows = await database.selectFrom("entries").selectAll().execute();
  const items = await database
    .selectFrom("flight_items")
    .selectAll()
    .orderBy("entryId")
    .orderBy("position")
    .execute();
  const itemsByEntryId = groupRows(items, (item) => item.entryId);
  return rows
    .map((row): Entry => ({
      ...row,
      flavors: JSON.parse(row.flavors),
      tags: JSON.parse(row.tags),
      isExample: row.isExample === 1,
      flightItems: itemsByEntryId.get(row.id) ?? [],
    }))
    .sort(compareEntries);
}

export async function countOwnEntries(database: Database): Promise<number> {
  const { entryCount } = await database
    .selectFrom("entries")
    .select((builder) => builder.fn.countAll<number>().as("entryCount"))
    .where("isExample", "=", 0)
    .executeTakeFirstOrThrow();
  return entryCount;
}

async function insertFlightItems(database: Database, entries: Entry[]) {
  const items = entries.flatMap((entry) => entry.flightItems);
  if (items.length > 0)
    await database.insertInto("flight_items").values(items).execute();
}

export async function insertEntries(
  database: Database,
  entries: Entry[],
): Promise<void> {
  await database
    .insertInto("entries")
    .values(entries.map(toEntryRow))
    .execute();
  await insertFlightItems(database, entries);
}

export async function updateEntry(
  database: Database,
  entry: Entry,
): Promise<void> {
  const { id, ...columns } = toEntryRow(entry);
  await database
    .updateTable("entries")
    .set(columns)
    .where("id", "=", id)
    .execute();
  await database.deleteFrom("flight_items").where("entryId", "=", id).execute();
  await insertFlightItems(database, [entry]);
}

/** Foreign keys delete the flight items and collection memberships. */
export async function deleteEntries(
  database: Database,
  entryIds: string[],
): Promise<void> {
  await database.deleteFrom("entries").where("id", "in", entryIds).execute();
}
