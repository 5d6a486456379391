import { parseYear } from "@/lib/number-text";
import {
  getYearSchema,
  MAX_LINE_LENGTH,
  optionalLineSchema,
} from "@/lib/schemas/fields";
import { normalizeLine, shortenName } from "@/lib/text";
import { commitPendingWords, type WordField } from "@/lib/word-list";
import { findCategory, type ColumnField } from "./column-fields";
import { parseWrittenDate } from "./parse-date";
import { unformatYear } from "./spreadsheet-numbers";
import type { TableMapping } from "./table-mapping";

const NO_YEAR_VALUES = [1001, 8888, 9999];

/** Reads the fields of one row of a mapped table. A value that does not fit its field moves to the notes. */
export function createRowReader(
  mapping: TableMapping,
  rowIndex: number,
  currentTime: Date,
) {
  const movedLines: string[] = [];
  const unfitHeaders: string[] = [];

  function listCells(...fields: ColumnField[]) {
    const cells: { header: string; text: string }[] = [];
    for (const { field, header, texts } of mapping.columns) {
      const text = texts[rowIndex];
      if (text && fields.includes(field)) cells.push({ header, text });
    }
    return cells;
  }

  type Cell = ReturnType<typeof listCells>[number];
  const formatCell = ({ header, text }: Cell) => `${header}: ${text}`;

  function moveToNotes(cell: Cell): null {
    movedLines.push(formatCell(cell));
    unfitHeaders.push(cell.header);
    return null;
  }

  /** parseText returns undefined for text that does not fit. Several columns of one field are joined. */
  function readValue<Value>(
    field: ColumnField,
    parseText: (text: string) => Value | undefined,
  ): Value | null {
    const cells = listCells(field);
    if (cells.length === 0) return null;
    const value = parseText(cells.map(({ text }) => text).join(", "));
    if (value === undefined) cells.forEach(moveToNotes);
    return value ?? null;
  }

  const readLine = (field: ColumnField) =>
    readValue(field, (text) => optionalLineSchema.safeParse(text).data);

  return {
    unfitHeaders,
    listCells,
    moveToNotes,
    readValue,
    readLine,
    addNoteLine: (line: string) => void movedLines.push(line),
    addNoteCell: (cell: Cell) => void movedLines.push(formatCell(cell)),
    readName: () =>
      readLine("name") ??
      shortenName(
        normalizeLine(listCells("name")[0]?.text ?? ""),
        MAX_LINE_LENGTH,
      ),
    readCategory: () => readValue("category", findCategory) ?? mapping.category,
    readDate: () =>
      readValue(
        "date",
        (text) =>
          parseWrittenDate(
            text,
            mapping.dateOrder,
            currentTime.getFullYear(),
          ) ?? undefined,
      ),
    readYear: () =>
      readValue("year", (text) => {
        const year = parseYear(unformatYear(text));
        return year !== null && NO_YEAR_VALUES.includes(year)
          ? null
          : getYearSchema(currentTime).safeParse(year).data;
      }),
    readWords(field: WordField): string[] {
      let words: string[] = [];
      for (const { header, text } of listCells(field)) {
        const { value, error } = commitPendingWords(
          { words, pendingText: text },
          field,
        );
        words = value.words;
        // pendingText is lowercased, so the original is used when none of it fits.
        if (error)
          moveToNotes({
            header,
            text:
              value.pendingText === text.toLowerCase()
                ? text
                : value.pendingText,
          });
      }
      return words;
    },
    /** Call it after every other field has been read. */
    readNotes: () =>
      [
        ...listCells("notes").map(({ text }) => text),
        ...movedLines,
        ...listCells("labeledNotes").map(formatCell),
      ].join("\n"),
  };
}

export type RowReader = ReturnType<typeof createRowReader>;
