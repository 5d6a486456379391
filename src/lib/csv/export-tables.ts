import {
  computeEntryScore,
  computeOverallScore,
  SCORE_DIMENSIONS,
  SCORE_NOTE_FIELDS,
} from "@/lib/scores";
import type {
  Bottle,
  Collection,
  Entry,
  FlightItem,
  JournalRecords,
} from "@/lib/types";
import { encodeCsv, type CsvColumns, type CsvValue } from "./csv-writer";

/** Requires a column for every field of Row, so tsc rejects an export that omits one. */
type CompleteColumns<Row> = CsvColumns<Row> &
  Record<Exclude<keyof Row, "flightItems">, unknown>;

function createFieldColumns<const Field extends string>(fields: Field[]) {
  return Object.fromEntries(
    fields.map((field) => [
      field,
      (row: Record<Field, CsvValue>) => row[field],
    ]),
  ) as Record<
    NoInfer<Field>,
    (row: Record<NoInfer<Field>, CsvValue>) => Record<Field, CsvValue>[Field]
  >;
}

// A new column goes last, so that a released column keeps its index.
export function createEntryColumns(collections: Collection[]) {
  const memberships = collections.map(({ name, entryIds }) => ({
    name,
    entryIds: new Set(entryIds),
  }));
  const listCollectionNames = ({ id }: Entry) =>
    memberships
      .filter(({ entryIds }) => entryIds.has(id))
      .map(({ name }) => name);

  return {
    ...createFieldColumns([
      "id",
      "category",
      "name",
      "producer",
      "year",
      ...SCORE_DIMENSIONS,
    ]),
    overallScore: (entry) => computeEntryScore(entry)?.toFixed(1) ?? null,
    ...createFieldColumns([
      "flavors",
      "tags",
      "occasion",
      "location",
      "notes",
      "tastedOn",
      "bottleId",
    ]),
    collections: listCollectionNames,
    ...createFieldColumns([
      "isExample",
      "createdAt",
      "updatedAt",
      "abv",
      ...SCORE_NOTE_FIELDS,
      "flightCategory",
    ]),
    collectionsJson: (entry) => JSON.stringify(listCollectionNames(entry)),
  } satisfies CompleteColumns<Entry>;
}

export const FLIGHT_ITEM_COLUMNS = {
  ...createFieldColumns([
    "id",
    "entryId",
    "position",
    "name",
    ...SCORE_DIMENSIONS,
  ]),
  overallScore: (item) => computeOverallScore(item)?.toFixed(1) ?? null,
  ...createFieldColumns([
    "note",
    "producer",
    "year",
    "abv",
    ...SCORE_NOTE_FIELDS,
  ]),
} satisfies CompleteColumns<FlightItem>;

export const BOTTLE_COLUMNS = createFieldColumns([
  "id",
  "name",
  "category",
  "producer",
  "vintage",
  "quantity",
  "location",
  "acquiredOn",
  "notes",
  "createdAt",
]) satisfies CompleteColumns<Bottle>;

/** The three files of an export, the entries first. */
export function createExportTables(
  { entries, bottles, collections }: JournalRecords,
  exportDate: string,
) {
  function createTable<Row>(
    title: string,
    tableName: string,
    columns: CsvColumns<Row>,
    rows: readonly Row[],
  ) {
    return {
      title,
      fileName: `journal-${tableName}-${exportDate}.csv`,
      rowCount: rows.length,
      encodeContent: (onBatch: (rowCount: number) => void) =>
        encodeCsv(columns, rows, onBatch),
    };
  }
  const flightItems = entries.flatMap((entry) => entry.flightItems);
  return [
    createTable("Entries", "entries", createEntryColumns(collections), entries),
    createTable(
      "Flight items",
      "flight-items",
      FLIGHT_ITEM_COLUMNS,
      flightItems,
    ),
    createTable("Bottles", "bottles", BOTTLE_COLUMNS, bottles),
  ];
}
