import { pick } from "es-toolkit/object";
import { getOrCreate } from "@/lib/memoize";
import { parseWholeNumber } from "@/lib/number-text";
import {
  isValidId,
  listExportRows,
  readExportedDrink,
  type ExportedRow,
  type ExportSource,
  type ExportTableName,
} from "./export-rows";
import type { PlanBuilder } from "./plan-builder";
import { unformatNumber } from "./spreadsheet-numbers";

/** requireTable returns whether that file was chosen, and otherwise records it as missing. */
export function createGlassReader(
  builder: PlanBuilder,
  sources: ExportSource[],
  requireTable: (tableName: ExportTableName) => boolean,
) {
  const rowsByEntryId = new Map<
    string,
    Map<string, ExportedRow<"flight-items">>
  >();
  for (const row of listExportRows(builder, sources, "flight-items")) {
    const rowsById = getOrCreate(
      rowsByEntryId,
      row.texts.entryId,
      () => new Map(),
    );
    if (rowsById.has(row.texts.id))
      builder.omitRow(row, "Repeats the id of an earlier row");
    else rowsById.set(row.texts.id, row);
  }
  const idsInSkippedRows = new Set(
    sources
      .filter(({ tableName }) => tableName === "flight-items")
      .flatMap(({ table }) => table.skippedRows)
      .flatMap(({ cells }) => cells.join().split(/[^\w-]+/)),
  );
  const usedIds = new Set(
    builder.journal.entries.flatMap(({ flightItems }) =>
      flightItems.map(({ id }) => id),
    ),
  );

  function reserveId(exportedId: string): string {
    const id =
      isValidId(exportedId) && !usedIds.has(exportedId)
        ? exportedId
        : builder.createId();
    usedIds.add(id);
    return id;
  }

  return {
    /** Undefined after leaving the row out: an existing flight is skipped whole, so a partial one could never be completed. */
    readGlasses(entryRow: ExportedRow<"entries">) {
      const { id, category, overallScore } = entryRow.texts;
      const rows = [...(rowsByEntryId.get(id)?.values() ?? [])];
      if (category !== "flight")
        return rows.length === 0
          ? []
          : builder.omitRow(entryRow, "Has glasses, but is not a flight");
      if (!requireTable("flight-items"))
        return builder.omitRow(
          entryRow,
          "A flight, whose glasses are in the flight items file",
        );
      if (
        idsInSkippedRows.has(id) ||
        (rows.length === 0 && overallScore !== "")
      )
        return builder.omitRow(
          entryRow,
          "Some of this flight’s glasses are missing from the flight items file",
        );

      return rows
        .map(({ texts, lacksProducerColumn }) => ({
          // Release 1.0 kept these on the flight alone.
          ...readExportedDrink(
            lacksProducerColumn
              ? { ...texts, ...pick(entryRow.texts, ["producer", "year"]) }
              : texts,
          ),
          id: reserveId(texts.id),
          position: parseWholeNumber(unformatNumber(texts.position)) ?? NaN,
          note: texts.note,
        }))
        .sort((left, right) => left.position - right.position);
    },

    omitOrphans(hasEntry: (entryId: string) => boolean): void {
      for (const [entryId, rowsById] of rowsByEntryId) {
        if (hasEntry(entryId)) continue;
        const reason = requireTable("entries")
          ? "Its flight is not imported"
          : "Its flight is in the entries file";
        for (const row of rowsById.values()) builder.omitRow(row, reason);
      }
    },
  };
}
