import { maxBy } from "es-toolkit/array";
import { memoizeByObject } from "@/lib/memoize";
import { parseDecimal } from "@/lib/number-text";
import { SCORE_DIMENSIONS } from "@/lib/scores";
import {
  FIELDS_BY_KIND,
  findCategory,
  getHeaderKey,
  HEADER_KEYS,
  OMITTED_HEADER_PATTERNS,
  PURCHASE_DATE_KEYS,
  QUANTITY_KEYS,
  SINGLE_COLUMN_FIELDS,
  TASTING_DATE_KEYS,
  type ColumnField,
  type TableKind,
} from "./column-fields";
import type { ParsedTable } from "./parse-table";
import { unformatNumber } from "./spreadsheet-numbers";

const EMPTY_VALUE_PATTERN = /^(unknown|[(#]?n\/a\)?|null|[-–—])$/i;
const LINK_PATTERN = /^(https?:\/\/|www\.)\S+$/i;
/** In these columns, 0 stands for no value. */
const ZERO_IS_EMPTY_KEYS = ["ratingscore", "beerabv"];

export type TableColumn = {
  header: string;
  key: string;
  /** One trimmed text per row. */
  texts: string[];
};

export type MappedColumn = TableColumn & {
  field: ColumnField;
  omissionReason: string;
};

export const listColumns = memoizeByObject(
  ({ headers, rows }: ParsedTable): TableColumn[] =>
    headers.map((header, index) => {
      const key = getHeaderKey(header);
      const canBeName = HEADER_KEYS.name?.includes(key);
      const isZeroEmpty = ZERO_IS_EMPTY_KEYS.includes(key);
      const texts = rows.map(({ cells }) => {
        const text = (cells[index] ?? "")
          .trim()
          .replace(/\r\n?/g, "\n")
          .replaceAll("\u00a0", " ");
        return (!canBeName && EMPTY_VALUE_PATTERN.test(text)) ||
          (isZeroEmpty && parseDecimal(unformatNumber(text)) === 0)
          ? ""
          : text;
      });
      return { header, key, texts };
    }),
);

function hasMatchingMajority(
  { texts }: TableColumn,
  isMatch: (text: string) => unknown,
): boolean {
  const filledTexts = texts.filter(Boolean);
  return filledTexts.filter(isMatch).length * 2 >= filledTexts.length;
}

function findOmissionReason(column: TableColumn): string | undefined {
  if (!column.texts.some(Boolean)) return "Empty";
  const key = hasMatchingMajority(column, (text) => LINK_PATTERN.test(text))
    ? "url"
    : column.key;
  // The whole header, because its key omits a suffix such as "(average)".
  const keys = [key, getHeaderKey(column.header.replace(/[([]/g, ""))];
  return Object.entries(OMITTED_HEADER_PATTERNS).find(([, pattern]) =>
    keys.some((text) => pattern.test(text)),
  )?.[0];
}

function proposeField(column: TableColumn, kind: TableKind): ColumnField {
  const otherKindsDateKeys =
    kind === "tastings" ? PURCHASE_DATE_KEYS : TASTING_DATE_KEYS;
  const field = FIELDS_BY_KIND[kind].find((candidate) =>
    HEADER_KEYS[candidate]?.includes(column.key),
  );
  if (!field || otherKindsDateKeys.includes(column.key)) return "labeledNotes";
  // "Type" and "Category" often hold styles, such as "Red".
  if (field === "category" && !hasMatchingMajority(column, findCategory))
    return kind === "tastings" ? "tags" : "labeledNotes";
  return field;
}

/** Null when the headers suggest both. */
export function proposeKind(columns: TableColumn[]): TableKind | null {
  const hasAnyKey = (keys: string[] = []) =>
    columns.some(({ key }) => keys.includes(key));
  if (
    hasAnyKey(TASTING_DATE_KEYS) ||
    !hasAnyKey([...QUANTITY_KEYS, ...PURCHASE_DATE_KEYS, "barcode", "bin"])
  )
    return "tastings";
  return (["rating", ...SCORE_DIMENSIONS] as const).some((field) =>
    hasAnyKey(HEADER_KEYS[field]),
  )
    ? null
    : "bottles";
}

/** Each column's field: the chosen one, else a proposal. chosenFields is by column index. */
export function mapColumns(
  columns: TableColumn[],
  kind: TableKind,
  chosenFields: Record<number, ColumnField> = {},
): MappedColumn[] {
  const candidates = columns.map((column, index) => {
    const omissionReason = findOmissionReason(column);
    const chosenField = FIELDS_BY_KIND[kind].find(
      (field) => field === chosenFields[index],
    );
    const field =
      chosenField ?? (omissionReason ? "omitted" : proposeField(column, kind));
    const priority = chosenField
      ? 1
      : -(HEADER_KEYS[field]?.indexOf(column.key) ?? 0);
    return {
      ...column,
      field,
      priority,
      omissionReason: omissionReason ?? "You chose to leave it out",
    };
  });

  return candidates.map((column) => {
    const preferredColumn = maxBy(
      candidates.filter(({ field }) => field === column.field),
      ({ priority }) => priority,
    );
    return SINGLE_COLUMN_FIELDS.includes(column.field) &&
      column !== preferredColumn
      ? { ...column, field: "labeledNotes" }
      : column;
  });
}

/** chosenFields with field at columnIndex. A field that one column can fill is taken from any other. */
export function assignColumnField(
  chosenFields: Record<number, ColumnField> | undefined,
  columnIndex: number,
  field: ColumnField,
): Record<number, ColumnField> {
  const otherChoices = Object.entries(chosenFields ?? {}).filter(
    ([, chosenField]) =>
      chosenField !== field || !SINGLE_COLUMN_FIELDS.includes(field),
  );
  return { ...Object.fromEntries(otherChoices), [columnIndex]: field };
}
