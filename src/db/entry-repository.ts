import { sql } from "kysely";
import { DRINK_FIELDS, type DrinkField } from "@/lib/drink/drink-fields";
import { extractTexts, isTextList } from "@/lib/json";
import type { Entry, FlightItem } from "@/lib/types";
import { insertRows, selectIds } from "./bulk-statements";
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

/** The SQL expression of each field; null stands for the column of the same name. */
type JsonFields<StoredRecord> = Record<
  Exclude<keyof StoredRecord, DrinkField>,
  string | null
>;

function buildJsonObject<StoredRecord>(
  ownFields: JsonFields<StoredRecord>,
): string {
  const fields = [
    ...DRINK_FIELDS.map((field) => [field, null]),
    ...Object.entries(ownFields),
  ];
  return `json_object(${fields.map(([field, expression]) => `'${field}', ${expression ?? field}`).join(", ")})`;
}

const FLIGHT_ITEM_JSON = buildJsonObject<FlightItem>({
  id: null,
  entryId: null,
  position: null,
  note: null,
});

// One JSON value per entry, because each value read from SQLite has a fixed transfer cost.
const ENTRY_JSON = buildJsonObject<Entry>({
  id: null,
  category: null,
  flightCategory: null,
  flavors: "json(iif(json_valid(flavors), flavors, 'null'))",
  tags: "json(iif(json_valid(tags), tags, 'null'))",
  occasion: null,
  location: null,
  notes: null,
  tastedOn: null,
  bottleId: null,
  isExample: "json(iif(isExample, 'true', 'false'))",
  createdAt: null,
  updatedAt: null,
  flightItems: `json(iif(category = 'flight', (
    select json_group_array(${FLIGHT_ITEM_JSON} order by position)
    from flight_items where entryId = entries.id
  ), '[]'))`,
});

export type EntryPage = {
  entries: Entry[];
  /** The entries in which part of a word list was unreadable. */
  damagedIds: string[];
  isLastPage: boolean;
};

/** Up to pageSize entries that follow previousEntry in journal order, with their flight items. */
export async function readEntryPage(
  database: Database,
  pageSize: number,
  previousEntry?: Entry,
): Promise<EntryPage> {
  let query = database
    .selectFrom("entries")
    .select(sql.raw<string>(ENTRY_JSON).as("entryJson"))
    .orderBy("tastedOn", "desc")
    .orderBy("createdAt", "desc")
    .orderBy("id", "desc")
    .limit(sql.lit(pageSize));
  if (previousEntry) {
    const { tastedOn, createdAt, id } = previousEntry;
    query = query.where(
      sql<boolean>`(tastedOn, createdAt, id) < (${tastedOn}, ${createdAt}, ${id})`,
    );
  }

  const damagedIds: string[] = [];
  const entries = (await query.execute()).map(({ entryJson }) => {
    const entry: Entry = JSON.parse(entryJson);
    if (isTextList(entry.flavors) && isTextList(entry.tags)) return entry;
    damagedIds.push(entry.id);
    return {
      ...entry,
      flavors: extractTexts(entry.flavors),
      tags: extractTexts(entry.tags),
    };
  });
  return { entries, damagedIds, isLastPage: entries.length < pageSize };
}

export async function countEntries(
  database: Database,
  { isExample }: Pick<Entry, "isExample">,
): Promise<number> {
  const { entryCount } = await database
    .selectFrom("entries")
    .select((builder) => builder.fn.countAll<number>().as("entryCount"))
    .where("isExample", "=", Number(isExample))
    .executeTakeFirstOrThrow();
  return entryCount;
}

function insertFlightItems(database: Database, entries: Entry[]) {
  return insertRows(
    database,
    "flight_items",
    entries.flatMap((entry) => entry.flightItems),
  );
}

export async function insertEntries(
  database: Database,
  entries: Entry[],
): Promise<void> {
  await insertRows(database, "entries", entries.map(toEntryRow));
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
  await database
    .deleteFrom("entries")
    .where("id", "in", selectIds(entryIds))
    .execute();
}
