import { sql } from "kysely";
import { compareEntries } from "@/lib/ordering";
import type { Entry } from "@/lib/types";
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
  // One JSON value per entry, because each value read from SQLite has a fixed transfer cost.
  const { rows } = await sql<{ entryJson: string }>`
    select json_object(
      'id', id, 'category', category, 'name', name, 'producer', producer, 'year', year,
      'nose', nose, 'palate', palate, 'finish', finish,
      'flavors', json(flavors), 'tags', json(tags),
      'occasion', occasion, 'location', location, 'notes', notes,
      'tastedOn', tastedOn, 'bottleId', bottleId,
      'isExample', json(iif(isExample, 'true', 'false')),
      'createdAt', createdAt, 'updatedAt', updatedAt,
      'flightItems', json(iif(category = 'flight', (
        select json_group_array(json_object(
          'id', id, 'entryId', entryId, 'position', position, 'name', name,
          'nose', nose, 'palate', palate, 'finish', finish, 'note', note
        ) order by position)
        from flight_items where entryId = entries.id
      ), '[]'))
    ) as entryJson from entries`.execute(database);
  return rows
    .map(({ entryJson }): Entry => JSON.parse(entryJson))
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
