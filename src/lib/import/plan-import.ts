import { clsx } from "clsx";
import { getOrCreate, memoizeByObject } from "@/lib/memoize";
import {
  decodeFile,
  EncodingError,
  UnreadableFileError,
  type FileEncoding,
  type PickedFile,
} from "./decode-file";
import { findExportTableName, type ExportTableName } from "./export-rows";
import type { CsvImportPlan } from "./import-plan";
import { parseTable, TITLE_ROW_REASON, type ParsedTable } from "./parse-table";
import { createPlanBuilder, type PlanOptions } from "./plan-builder";
import { planExport } from "./plan-export";
import { planTable } from "./plan-table";
import {
  listQuestions,
  resolveMapping,
  type FileChoices,
  type TableMapping,
} from "./table-mapping";

/** A picked file and how it is read. */
export type ImportSource = { fileName: string } & (
  | { type: "unreadable"; message: string; needsEncoding: boolean }
  | { type: "export"; table: ParsedTable; tableName: ExportTableName }
  | { type: "table"; table: ParsedTable; mapping: TableMapping }
);

// Every choice in the preview plans again, and only a change of encoding needs a new parse.
const getTablesByEncoding = memoizeByObject(
  (_file: PickedFile) => new Map<FileEncoding, ParsedTable>(),
);

export function readSource(
  file: PickedFile,
  choices: FileChoices,
  currentTime: Date,
): ImportSource {
  const fileName = file.name;
  try {
    const table = getOrCreate(
      getTablesByEncoding(file),
      choices.encoding ?? "utf-8",
      (encoding) => parseTable(decodeFile(file, encoding)),
    );
    const tableName = findExportTableName(table);
    if (tableName) return { type: "export", fileName, table, tableName };
    if (table.rows.length === 0) {
      const skippedRow = table.skippedRows.find(
        ({ reason }) => reason !== TITLE_ROW_REASON,
      );
      throw new UnreadableFileError(
        clsx(
          "This file has no readable row below its header.",
          skippedRow && `Row ${skippedRow.rowNumber}: ${skippedRow.reason}.`,
        ),
      );
    }
    return {
      type: "table",
      fileName,
      table,
      mapping: resolveMapping(table, choices, currentTime.getFullYear()),
    };
  } catch (error) {
    if (!(error instanceof UnreadableFileError)) throw error;
    return {
      type: "unreadable",
      fileName,
      message: error.message,
      needsEncoding: error instanceof EncodingError,
    };
  }
}

/** What keeps source from being imported; empty when nothing does. */
export function listSourceErrors(source: ImportSource): string[] {
  if (source.type === "unreadable") return [source.message];
  return source.type === "table" ? listQuestions(source.mapping) : [];
}

/** Null while any source has an error. */
export async function planImport(
  sources: ImportSource[],
  options: PlanOptions,
): Promise<CsvImportPlan | null> {
  if (sources.flatMap(listSourceErrors).length > 0) return null;
  const builder = createPlanBuilder(options);
  const exportSources = sources.filter((source) => source.type === "export");
  const tableSources = sources.filter((source) => source.type === "table");

  for (const { fileName, table } of [...exportSources, ...tableSources]) {
    for (const { rowNumber, reason } of table.skippedRows)
      builder.omitRow({ fileName, rowNumber }, reason);
  }
  if (exportSources.length > 0) await planExport(builder, exportSources);
  for (const source of tableSources) await planTable(builder, source);
  return builder.plan;
}
