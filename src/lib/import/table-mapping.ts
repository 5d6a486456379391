import { uniq } from "es-toolkit/array";
import type { DrinkCategory } from "@/lib/categories";
import { SCORE_DIMENSIONS } from "@/lib/scores";
import {
  findCategory,
  type ColumnField,
  type TableKind,
} from "./column-fields";
import type { FileEncoding } from "./decode-file";
import {
  listColumns,
  mapColumns,
  proposeKind,
  type MappedColumn,
  type TableColumn,
} from "./map-columns";
import { findDateOrders, type DateOrder } from "./parse-date";
import { parseRating, proposeScale } from "./parse-rating";
import type { ParsedTable } from "./parse-table";

/** What the user has chosen for one file in the preview. */
export type FileChoices = Partial<{
  encoding: FileEncoding;
  kind: TableKind;
  category: DrinkCategory;
  ratingScale: number;
  scoreScale: number;
  dateOrder: DateOrder;
  columnFields: Record<number, ColumnField>;
}>;

/** How a table is read. A setting is null while the user must choose it, and undefined when no row needs it. */
export type TableMapping = {
  kind: TableKind | null;
  columns: MappedColumn[];
  category: DrinkCategory | null | undefined;
  ratingScale: number | null | undefined;
  /** The scale of the Nose, Palate and Finish columns. */
  scoreScale: number | null | undefined;
  dateOrder: DateOrder | null | undefined;
  possibleDateOrders: DateOrder[];
};

const QUESTIONS = {
  kind: "Choose whether the rows are tastings or bottles.",
  category: "Choose the category.",
  ratingScale: "Choose the rating scale.",
  scoreScale: "Choose the scale of Nose, Palate and Finish.",
  dateOrder: "Choose the order of day and month.",
};

function proposeCategory(columns: TableColumn[]): DrinkCategory | null {
  const [category = null, ...otherCategories] = uniq(
    columns.flatMap(({ header }) => findCategory(header) ?? []),
  );
  return otherCategories.length === 0 ? category : null;
}

export function resolveMapping(
  table: ParsedTable,
  choices: FileChoices,
  currentYear: number,
): TableMapping {
  const kind = choices.kind ?? proposeKind(listColumns(table));
  const columns = mapColumns(
    listColumns(table),
    kind ?? "tastings",
    choices.columnFields,
  );
  const selectColumns = (...fields: ColumnField[]) =>
    columns.filter(({ field }) => fields.includes(field));
  const listTexts = (...fields: ColumnField[]) =>
    selectColumns(...fields).flatMap(({ texts }) => texts);
  const listHeaders = (...fields: ColumnField[]) =>
    selectColumns(...fields).map(({ header }) => header);

  const categoryTexts = listTexts("category");
  const needsCategory = listTexts("name").some(
    (name, index) => name && !findCategory(categoryTexts[index] ?? ""),
  );
  const scoreColumns = selectColumns(...SCORE_DIMENSIONS);
  const scoreScale = proposeScale(
    listHeaders(...SCORE_DIMENSIONS),
    listTexts(...SCORE_DIMENSIONS),
  );
  // A rating beside a numeric score goes into the notes, and needs no scale.
  const ratingScale = proposeScale(
    listHeaders("rating"),
    listTexts("rating").filter(
      (_, index) =>
        !scoreColumns.some(({ texts }) => parseRating(texts[index] ?? "")),
    ),
  );
  const { possibleOrders, provenOrder } = findDateOrders(
    listTexts("date"),
    currentYear,
  );

  return {
    kind,
    columns,
    category: needsCategory
      ? (choices.category ?? proposeCategory(columns))
      : undefined,
    ratingScale:
      ratingScale === undefined
        ? undefined
        : (choices.ratingScale ?? ratingScale),
    scoreScale:
      scoreScale === undefined ? undefined : (choices.scoreScale ?? scoreScale),
    dateOrder:
      possibleOrders.length > 0
        ? (choices.dateOrder ?? provenOrder)
        : undefined,
    possibleDateOrders: possibleOrders,
  };
}

/** What the user must still decide before the table can be imported. */
export function listQuestions(mapping: TableMapping): string[] {
  return [
    ...(mapping.columns.some(({ field }) => field === "name")
      ? []
      : ["Choose the column that holds the name."]),
    ...Object.entries(QUESTIONS).flatMap(([setting, question]) =>
      mapping[setting as keyof typeof QUESTIONS] === null ? question : [],
    ),
  ];
}
