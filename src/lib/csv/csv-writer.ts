import { processInBatches } from "@/lib/batches";

export type CsvValue = string | number | boolean | null | string[];

/** Column names, in order, each with the function that reads its value. */
export type CsvColumns<Row> = Record<string, (row: Row) => CsvValue>;

const BYTE_ORDER_MARK = "\ufeff";
const BATCH_SIZE = 250;
// A spreadsheet evaluates these first characters. The apostrophe is included
// so that removing one leading apostrophe always restores the original.
const FORMULA_START_PATTERN = /^[=+\-@'\t\r]/;
// Semicolons and tabs are quoted too, because some spreadsheets also split on them.
const QUOTED_CHARACTER_PATTERN = /[",;\t\r\n]/;

function encodeField(value: CsvValue): string {
  if (value === null) return "";
  if (Array.isArray(value)) return encodeField(value.join("; "));
  if (typeof value !== "string") return String(value);
  const text = FORMULA_START_PATTERN.test(value) ? `'${value}` : value;
  return QUOTED_CHARACTER_PATTERN.test(text)
    ? `"${text.replaceAll('"', '""')}"`
    : text;
}

function encodeRecord(values: CsvValue[]): string {
  return `${values.map(encodeField).join(",")}\r\n`;
}

/** An RFC 4180 file with a header row. onBatch receives the row count of each encoded batch. */
export async function encodeCsv<Row>(
  columns: CsvColumns<Row>,
  rows: readonly Row[],
  onBatch: (rowCount: number) => void,
): Promise<string> {
  const valueReaders = Object.values(columns);
  const chunks = [BYTE_ORDER_MARK, encodeRecord(Object.keys(columns))];
  await processInBatches(rows, BATCH_SIZE, (batch) => {
    chunks.push(
      batch
        .map((row) =>
          encodeRecord(valueReaders.map((readValue) => readValue(row))),
        )
        .join(""),
    );
    onBatch(batch.length);
  });
  return chunks.join("");
}
