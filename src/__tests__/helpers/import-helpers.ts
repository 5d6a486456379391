import { createExportTables } from "@/lib/csv/export-tables";
import { describeNoticeSubject } from "@/lib/import/describe-plan";
import {
  listSourceErrors,
  planImport,
  readSource,
} from "@/lib/import/plan-import";
import { importRecords } from "@/store/import/import-thunks";
import { selectJournalRecords } from "@/store/journal/journal-selectors";
import { createId, START_TIME } from "./factories";

export const EMPTY_RECORDS = { entries: [], bottles: [], collections: [] };

export function createFile(content, name = "table.csv") {
  return { name, bytes: Uint8Array.from(Buffer.from(content)) };
}

/** Settles a promise that yields through timeouts, under fake timers. */
async function runTimeouts(promise) {
  let isSettled = false;
  void Promise.allSettled([promise]).then(() => (isSettled = true));
  while (!isSettled) await jest.advanceTimersByTimeAsync(1);
  return promise;
}

export async function planFiles(
  files,
  { journal = EMPTY_RECORDS, addsMissingRelations = false, ...choices } = {},
) {
  const sources = files.map((file) => readSource(file, choices, START_TIME));
  const plan = await runTimeouts(
    planImport(sources, {
      journal,
      addsMissingRelations,
      currentTime: START_TIME,
      createId,
      onBatch() {},
    }),
  );
  return { ...plan, sourceErrors: sources.flatMap(listSourceErrors) };
}

export function planText(text, options?) {
  return planFiles([createFile(text)], options);
}

export function describeNotices(notices) {
  return notices.map(
    (notice) => `${describeNoticeSubject(notice)}: ${notice.reason}`,
  );
}

export async function exportFiles(records) {
  const tables = createExportTables(records, "2027-01-07");
  return runTimeouts(
    Promise.all(
      tables.map(async (table) =>
        createFile(await table.encodeContent(() => {}), table.fileName),
      ),
    ),
  );
}

/** Plans files against the app's journal and stores the plan. */
export async function importFiles(app, files, options?) {
  const plan = await planFiles(files, {
    journal: selectJournalRecords(app.getState()),
    ...options,
  });
  return { plan, result: await app.dispatch(importRecords(plan, () => {})) };
}
