import type { CsvImportPlan } from "@/lib/import/import-plan";
import {
  planImport,
  readSource,
  type ImportSource,
} from "@/lib/import/plan-import";
import { waitForTimeout } from "@/lib/timers";
import { selectJournalRecords } from "@/store/journal/journal-selectors";
import type { AppThunk } from "@/store/thunk-context";
import { toWriteFailure } from "@/store/write-result";
import { selectChosenFiles } from "./import-slice";

export type FilePreview = {
  sources: ImportSource[];
  plan: CsvImportPlan | null;
};

type PreviewOptions = {
  addsMissingRelations: boolean;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
};

/** Reads the chosen files and plans their import. It resolves with null after an abort. */
export function previewImport({
  addsMissingRelations,
  signal,
  onProgress,
}: PreviewOptions): AppThunk<Promise<FilePreview | null>> {
  return async (
    _dispatch,
    getState,
    { getCurrentTime, createId, reportError },
  ) => {
    const chosenFiles = selectChosenFiles(getState());
    const journal = selectJournalRecords(getState());
    const currentTime = getCurrentTime();
    const sources: ImportSource[] = [];
    let totalRowCount = 0;
    let plannedRowCount = 0;

    function onBatch(rowCount: number) {
      if (signal.aborted)
        throw new Error(`Aborted at plannedRowCount ${plannedRowCount}.`);
      plannedRowCount += rowCount;
      onProgress(plannedRowCount / totalRowCount);
    }

    try {
      for (const { file, choices } of chosenFiles) {
        // Lets the screen show its progress before a parse blocks it.
        await waitForTimeout(0);
        const source = readSource(file, choices, currentTime);
        sources.push(source);
        if (source.type !== "unreadable")
          totalRowCount += source.table.rows.length;
      }
      const plan = await planImport(sources, {
        journal,
        currentTime,
        createId,
        addsMissingRelations,
        onBatch,
      });
      return signal.aborted ? null : { sources, plan };
    } catch (error) {
      if (signal.aborted) return null;
      const { message } = toWriteFailure(error, { reportError });
      return {
        plan: null,
        sources: chosenFiles.map(({ file }) => ({
          type: "unreadable",
          fileName: file.name,
          message,
          needsEncoding: false,
        })),
      };
    }
  };
}
