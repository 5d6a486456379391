import { throwStorageError } from "@/db/storage-error";
import { createExportTables } from "@/lib/csv/export-tables";
import { toCalendarDate } from "@/lib/dates";
import { selectJournalRecords } from "@/store/journal/journal-selectors";
import type { AppThunk } from "@/store/thunk-context";
import { createProWrite } from "@/store/write-path";
import { toWriteFailure, type WriteFailure } from "@/store/write-result";

export type ExportedFile = {
  title: string;
  fileName: string;
  rowCount: number;
};

type ExportResult = { ok: true; files: ExportedFile[] } | WriteFailure;

/** Writes all three CSV files or none. onProgress receives the fraction of rows encoded. */
export function exportJournal(
  onProgress: (fraction: number) => void,
): AppThunk<Promise<ExportResult>> {
  return async (dispatch, getState, context) => {
    const { fileSharing, getCurrentTime } = context;
    // An empty write waits for the whole journal and for earlier writes, and checks Pro.
    const result = await dispatch(createProWrite("export", async () => null));
    if (!result.ok) return result;
    const tables = createExportTables(
      selectJournalRecords(getState()),
      toCalendarDate(getCurrentTime()),
    );
    const totalRowCount = tables.reduce(
      (total, { rowCount }) => total + rowCount,
      0,
    );
    let encodedRowCount = 0;
    try {
      await fileSharing.deleteFiles().catch(throwStorageError);
      for (const table of tables) {
        const content = await table.encodeContent((batchRowCount) => {
          encodedRowCount += batchRowCount;
          onProgress(encodedRowCount / totalRowCount);
        });
        await fileSharing
          .writeFile(table.fileName, content)
          .catch(throwStorageError);
      }
    } catch (error) {
      await fileSharing.deleteFiles().catch(context.reportError);
      return toWriteFailure(
        error,
        context,
        "Couldn’t write the export files. Check that this device has free space, then try again.",
      );
    }
    return {
      ok: true,
      files: tables.map(({ title, fileName, rowCount }) => ({
        title,
        fileName,
        rowCount,
      })),
    };
  };
}
