import { maxBy } from "es-toolkit/array";
import { parse } from "papaparse";
import { formatCount, formatNumber, normalizeLine } from "@/lib/text";
import { isKnownHeader } from "./column-fields";
import { UnreadableFileError } from "./decode-file";

export const TITLE_ROW_REASON = "Above the header";

const MAX_ROW_COUNT = 100_000;
const MAX_COLUMN_COUNT = 200;
// A spreadsheet can append empty rows up to its own limit of 1,048,576.
const MAX_RECORD_COUNT = 1_100_000;
const HEADER_SEARCH_ROW_COUNT = 30;
const TOTAL_LABEL_PATTERN = /^\s*(grand |sub)?(totals?|sum|average):?\s*$/i;
const DELIMITERS = [",", ";", "\t"];
// A quoted field, or else a carriage return that ends a line by itself.
const LINE_END_PATTERN = /(?<=^|[,;\t\r\n])"[^"]*(?:""[^"]*)*"|\r(?!\n)/g;

/** rowNumber counts from 1 and includes empty rows, as a spreadsheet does. */
export type TableRow = { rowNumber: number; cells: string[] };

export type ParsedTable = {
  headers: string[];
  rows: TableRow[];
  skippedRows: (TableRow & { reason: string })[];
};

function isFilled(cell: string): boolean {
  return cell.trim() !== "";
}

/** The row with the most known headers, if it has at least two. */
function findKnownHeaderRow(records: string[][]): string[] | undefined {
  const countKnownHeaders = (cells: string[]) =>
    cells.slice(0, MAX_COLUMN_COUNT).filter(isKnownHeader).length;
  return maxBy(
    records.filter((cells) => countKnownHeaders(cells) > 1),
    countKnownHeaders,
  );
}

/** The delimiter that yields known headers. Without one, Papa Parse guesses from the field counts. */
function findDelimiter(text: string): string | undefined {
  const samples = DELIMITERS.map(
    (delimiter) =>
      parse<string[]>(text.slice(0, 100_000), {
        delimiter,
        newline: "\n",
        preview: HEADER_SEARCH_ROW_COUNT,
      }).data,
  );
  const headerRow = findKnownHeaderRow(samples.flat());
  return DELIMITERS[
    samples.findIndex((records) => headerRow && records.includes(headerRow))
  ];
}

function assertRowCount(isWithinLimit: boolean) {
  if (!isWithinLimit)
    throw new UnreadableFileError(
      `This file has more than ${formatNumber(MAX_ROW_COUNT)} rows. Split it into smaller files.`,
    );
}

function parseFilledRows(originalText: string): TableRow[] {
  // Papa Parse accepts one kind of line end per file. It splits at line feeds here, and cells are trimmed later.
  const text = /\r(?!\n)/.test(originalText)
    ? originalText.replace(LINE_END_PATTERN, (match) =>
        match === "\r" ? "\n" : match,
      )
    : originalText;
  const rows: TableRow[] = [];
  let rowNumber = 0;
  parse<string[]>(text, {
    delimiter: findDelimiter(text),
    delimitersToGuess: DELIMITERS,
    newline: "\n",
    fastMode: false,
    step({ data: cells, errors }) {
      rowNumber += 1;
      // After a stray quote, the following rows would be read as part of one field.
      if (errors.some(({ type }) => type === "Quotes"))
        throw new UnreadableFileError(
          `Row ${rowNumber} has a quotation mark that is misplaced or never closed. Correct it, then choose the file again.`,
        );
      if (cells.some(isFilled)) rows.push({ rowNumber, cells });
      assertRowCount(
        rowNumber <= MAX_RECORD_COUNT &&
          rows.length <= MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT,
      );
    },
  });
  return rows;
}

function findHeaderIndex(rows: TableRow[]): number {
  const records = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map(({ cells }) => cells);
  const knownHeaderRow = findKnownHeaderRow(records);
  if (knownHeaderRow) return records.indexOf(knownHeaderRow);
  // A title fills fewer cells than the table below it.
  const filledCounts = records.map((cells) => cells.filter(isFilled).length);
  return filledCounts.findIndex(
    (filledCount) => filledCount > Math.max(...filledCounts) / 2,
  );
}

export function parseTable(text: string): ParsedTable {
  const allRows = parseFilledRows(text);
  const headerIndex = findHeaderIndex(allRows);
  const headerCells = allRows[headerIndex]?.cells ?? [];
  const bodyRows = allRows.slice(headerIndex + 1);
  const namedCount = headerCells.findLastIndex(isFilled) + 1;

  if (
    bodyRows.length > 0 &&
    namedCount === 1 &&
    /[,;\t]/.test(headerCells[0] ?? "")
  )
    throw new UnreadableFileError(
      "Each row of this file is in one cell. Split the rows into columns in a spreadsheet, then save it as CSV.",
    );
  if (headerCells.length > MAX_COLUMN_COUNT)
    throw new UnreadableFileError(
      `This file has more than ${MAX_COLUMN_COUNT} columns.`,
    );
  if (headerIndex === -1) throw new UnreadableFileError("This file is empty.");
  assertRowCount(bodyRows.length <= MAX_ROW_COUNT);

  // Empty trailing fields are harmless when every row has them; in one row they indicate shifted values.
  const isUniform =
    new Set(bodyRows.map(({ cells }) => cells.length)).size === 1;
  function findSkipReason({ cells }: TableRow) {
    const isFitting =
      cells.length === headerCells.length ||
      (isUniform &&
        cells.length >= namedCount &&
        !cells.slice(headerCells.length).some(isFilled));
    if (!isFitting)
      return `Has ${formatCount(cells.length, "field")} where the header has ${headerCells.length}`;
    if (
      cells === bodyRows.at(-1)?.cells &&
      TOTAL_LABEL_PATTERN.test(cells.find(isFilled) ?? "")
    )
      return "A row of totals";
    return cells.every(
      (cell, index) => cell.trim() === headerCells[index]?.trim(),
    )
      ? "Repeats the header"
      : undefined;
  }

  const table: ParsedTable = {
    headers: headerCells.map(
      (cell, index) => normalizeLine(cell) || `Column ${index + 1}`,
    ),
    rows: [],
    skippedRows: allRows
      .slice(0, headerIndex)
      .map((row) => ({ ...row, reason: TITLE_ROW_REASON })),
  };
  for (const row of bodyRows) {
    const reason = findSkipReason(row);
    if (reason) table.skippedRows.push({ ...row, reason });
    else table.rows.push(row);
  }
  return table;
}
