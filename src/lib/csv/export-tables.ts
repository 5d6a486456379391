import {
  computeEntryScore,
  computeOverallScore,
  SCORE_DIMENSIONS,
} from "@/lib/scores";
import type { Bottle, Collection, Entry, FlightItem } from "@/lib/types";
import { encodeCsv, type CsvColumns, type CsvValue } from "./csv-writer";

type ExportedJournal = {
  entries: readonly Entry[];
  bottles: Bottle[];
  collections: Collection[];
};

function createFieldColumns<Field extends string>(
  fields: Field[],
): CsvColumns<Record<Field, CsvValue>> {
  return Object.fromEntries(
    fields.map((field) => [field, (row) => row[field]]),
  );
}

function createEntryColumns(collections: Collection[]): CsvColumns<Entry> {
  const memberships = collections.map(({ name, entryIds }) => ({
    name,
    entryIds: new Set(entryIds),
  }));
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
    collections: ({ id }) =>
      memberships
        .filter(({ entryIds }) => entryIds.has(id))
        .map(({ name }) => name),
    ...createFieldColumns(["isExample", "createdAt", "updatedAt"]),
  };
}

const FLIGHT_ITEM_COLUMNS: CsvColumns<FlightItem> = {
  ...createFieldColumns([
    "id",
    "entryId",
    "position",
    "name",
    ...SCORE_DIMENSIONS,
  ]),
  overallScore: (item) => computeOverallScore(item)?.toFixed(1) ?? null,
  ...createFieldColumns(["note"]),
};

const BOTTLE_COLUMNS: CsvColumns<Bottle> = createFieldColumns([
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
]);

/** The three files of an export, the entries first. */
export function createExportTables(
  { entries, bottles, collections }: ExportedJournal,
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
