import { parseISO } from "date-fns/parseISO";
import { z } from "zod";
import {
  BOTTLE_COLUMNS,
  createEntryColumns,
  FLIGHT_ITEM_COLUMNS,
} from "@/lib/csv/export-tables";
import type { Drink, DrinkField } from "@/lib/drink/drink-fields";
import { parseDecimal, parseYear } from "@/lib/number-text";
import { getHeaderKey } from "./column-fields";
import { findDateOrders, parseWrittenDate, type DateOrder } from "./parse-date";
import type { ParsedTable } from "./parse-table";
import type { PlanBuilder, RowReference } from "./plan-builder";
import { unformatYear } from "./spreadsheet-numbers";

/** Each file's columns, and how many of them release 1.0 wrote. */
const EXPORT_TABLES = {
  entries: { columns: createEntryColumns([]), requiredCount: 20 },
  "flight-items": { columns: FLIGHT_ITEM_COLUMNS, requiredCount: 9 },
  bottles: { columns: BOTTLE_COLUMNS, requiredCount: 10 },
};

export type ExportTableName = keyof typeof EXPORT_TABLES;

export type ExportSource = {
  fileName: string;
  table: ParsedTable;
  tableName: ExportTableName;
};

type ColumnName<Name extends ExportTableName> =
  keyof (typeof EXPORT_TABLES)[Name]["columns"] & string;

export type ExportedRow<Name extends ExportTableName> = RowReference & {
  /** Without the leading apostrophe; empty for a column that an earlier release did not write. */
  texts: Record<ColumnName<Name>, string>;
  lacksProducerColumn: boolean;
  /** Set when a spreadsheet has rewritten the dates, and the column proves their order. */
  dateOrder: DateOrder | null;
};

export function findExportTableName({
  headers,
}: ParsedTable): ExportTableName | undefined {
  const keys = headers.map(getHeaderKey);
  return (Object.keys(EXPORT_TABLES) as ExportTableName[]).find((tableName) => {
    const { columns, requiredCount } = EXPORT_TABLES[tableName];
    return Object.keys(columns)
      .slice(0, requiredCount)
      .every((column) => keys.includes(getHeaderKey(column)));
  });
}

/** The rows of every source named tableName. A column that the app did not write is reported as left out. */
export function listExportRows<Name extends ExportTableName>(
  builder: PlanBuilder,
  sources: ExportSource[],
  tableName: Name,
): ExportedRow<Name>[] {
  return sources
    .filter((source) => source.tableName === tableName)
    .flatMap(({ fileName, table }) => {
      const keys = table.headers.map(getHeaderKey);
      const columns = Object.keys(EXPORT_TABLES[tableName].columns).map(
        (name) => ({ name, index: keys.indexOf(getHeaderKey(name)) }),
      );
      for (const [index, header] of table.headers.entries()) {
        if (!columns.some((column) => column.index === index))
          builder.omitColumn(
            fileName,
            header,
            "Not part of a Palatebook export",
          );
      }
      const lacksProducerColumn = !keys.includes("producer");
      const emptyTexts = Object.fromEntries(
        columns.map(({ name }) => [name, ""]),
      );
      const dateIndex = keys.findIndex(
        (key) => key === "tastedon" || key === "acquiredon",
      );
      const { provenOrder } = findDateOrders(
        table.rows.map(({ cells }) => cells[dateIndex] ?? ""),
        builder.currentTime.getFullYear(),
      );

      return table.rows.map(({ rowNumber, cells }) => {
        const texts = { ...emptyTexts };
        for (const { name, index } of columns) {
          const text = (cells[index] ?? "").trim();
          texts[name] = text[0] === "'" ? text.slice(1) : text;
        }
        return {
          fileName,
          rowNumber,
          texts: texts as ExportedRow<Name>["texts"],
          lacksProducerColumn,
          dateOrder: provenOrder,
        };
      });
    });
}

export function readExportedDrink(texts: Record<DrinkField, string>): Drink {
  const { name, producer, noseNote, palateNote, finishNote } = texts;
  return {
    name,
    producer,
    noseNote,
    palateNote,
    finishNote,
    year: parseYear(unformatYear(texts.year)),
    nose: parseDecimal(texts.nose),
    palate: parseDecimal(texts.palate),
    finish: parseDecimal(texts.finish),
    abv: parseDecimal(texts.abv),
  };
}

/** An unreadable date stays as written, so that the content schema rejects it. */
export function readExportedDate(
  text: string,
  dateOrder: DateOrder | null,
  currentTime: Date,
): string {
  return parseWrittenDate(text, dateOrder, currentTime.getFullYear()) ?? text;
}

// An id becomes a route segment and an object key.
export function isValidId(id: string): boolean {
  return /^[\w-]{1,64}$/.test(id) && id !== "new" && !(id in Object.prototype);
}

const timestampSchema = z.union(
  [
    z.iso.datetime({ precision: 3 }),
    // Another ISO 8601 form, from a tool that has rewritten the file.
    z
      .string()
      .transform((text) => parseISO(text))
      .pipe(z.date())
      .transform((time) => time.toISOString()),
  ],
  "Not a time as the export writes it.",
);

export const exportMetadataSchema = z.object({
  id: z.string().refine(isValidId, "Not an id as the export writes it."),
  createdAt: timestampSchema,
  updatedAt: timestampSchema.optional(),
});
