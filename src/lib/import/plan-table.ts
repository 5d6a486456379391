import { countBy } from "es-toolkit/array";
import { toCalendarDate } from "@/lib/dates";
import { getOrCreate } from "@/lib/memoize";
import type { BottleContent } from "@/lib/schemas/bottle";
import { normalizeText, quoteName } from "@/lib/text";
import {
  findNewTastings,
  getBottleKey,
  mergeBottles,
  type ImportedTasting,
} from "./match-records";
import type { ParsedTable } from "./parse-table";
import type { PlanBuilder, RowReference } from "./plan-builder";
import { readBottleRow, readTastingRow } from "./read-rows";
import { createRowReader, type RowReader } from "./row-reader";
import type { TableMapping } from "./table-mapping";

type MappedTable = {
  fileName: string;
  table: ParsedTable;
  mapping: TableMapping;
};

function forEachNamedRow(
  builder: PlanBuilder,
  { fileName, table, mapping }: MappedTable,
  processRow: (reader: RowReader, row: RowReference) => void,
) {
  return builder.forEachRow(table.rows, ({ rowNumber }, rowIndex) => {
    const row = { fileName, rowNumber };
    const reader = createRowReader(mapping, rowIndex, builder.currentTime);
    const name = normalizeText(reader.listCells("name")[0]?.text ?? "");
    if (name === "") return builder.omitRow(row, "Has no name");

    processRow(reader, row);
    for (const header of reader.unfitHeaders)
      builder.adjustRow(
        row,
        `${quoteName(header)} does not fit its field, so it goes into the notes`,
      );
  });
}

async function planTastings(builder: PlanBuilder, source: MappedTable) {
  const { plan, currentTime } = builder;
  const today = toCalendarDate(currentTime);
  const rows: (ImportedTasting & { row: RowReference })[] = [];

  await forEachNamedRow(builder, source, (reader, row) => {
    const input = readTastingRow(reader, source.mapping);

    // One millisecond apart, so that the tastings of one day keep the file's order.
    const timestamp = new Date(
      currentTime.getTime() - source.table.rows.length + rows.length,
    ).toISOString();
    const entry = builder.createEntry(
      row,
      { ...input, tastedOn: input.tastedOn ?? today },
      { id: builder.createId(), createdAt: timestamp },
    );
    if (entry) rows.push({ row, entry, isUndated: input.tastedOn === null });
  });

  const newRows = findNewTastings(
    rows,
    plan.journal.entries.concat(plan.entries),
  );
  plan.existingCounts.tastings += rows.length - newRows.length;
  for (const { row, entry, isUndated } of newRows) {
    plan.entries.push(entry);
    if (isUndated)
      builder.adjustRow(row, "No readable date, so it is dated today");
  }
}

async function planBottles(builder: PlanBuilder, source: MappedTable) {
  const { plan, bottleSchema } = builder;
  const hasQuantity = source.mapping.columns.some(
    ({ field }) => field === "quantity",
  );
  const contentsByKey = new Map<string, BottleContent[]>();

  await forEachNamedRow(builder, source, (reader, row) => {
    const content = builder.validateRow(
      row,
      bottleSchema,
      readBottleRow(reader),
    );
    if (!content) return;
    const contents = getOrCreate(
      contentsByKey,
      getBottleKey(content),
      () => [],
    );
    const previousContent = contents.at(-1);
    // A merge that would pass the quantity or notes limit starts another bottle.
    const mergedContent =
      !hasQuantity &&
      previousContent &&
      bottleSchema.safeParse(mergeBottles(previousContent, content)).data;
    if (mergedContent) contents.pop();
    contents.push(mergedContent || content);
  });

  const existingCounts = countBy(
    plan.journal.bottles.concat(plan.bottles),
    getBottleKey,
  );
  for (const [key, contents] of contentsByKey) {
    const newContents = contents.slice(existingCounts[key] ?? 0);
    plan.existingCounts.bottles += contents.length - newContents.length;
    for (const content of newContents)
      plan.bottles.push({
        ...content,
        id: builder.createId(),
        createdAt: builder.currentTime.toISOString(),
      });
  }
}

/** Adds a table that is not one of the app's own export files. Its mapping has no open question. */
export function planTable(
  builder: PlanBuilder,
  source: MappedTable,
): Promise<void> {
  for (const { field, header, omissionReason } of source.mapping.columns) {
    if (field === "omitted")
      builder.omitColumn(source.fileName, header, omissionReason);
  }
  return source.mapping.kind === "bottles"
    ? planBottles(builder, source)
    : planTastings(builder, source);
}
