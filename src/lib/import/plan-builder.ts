import type { z } from "zod";
import { processInBatches } from "@/lib/batches";
import { getOrCreate } from "@/lib/memoize";
import { createBottleContentSchema } from "@/lib/schemas/bottle";
import { buildEntry, createEntryContentSchema } from "@/lib/schemas/entry";
import type { Entry, JournalRecords } from "@/lib/types";
import { createEmptyPlan, type ImportNotice } from "./import-plan";

const BATCH_SIZE = 1_000;

export type PlanOptions = {
  journal: JournalRecords;
  currentTime: Date;
  createId: () => string;
  /** Adds an export's links and memberships to entries that are already in the journal. */
  addsMissingRelations: boolean;
  /** Receives the row count of each processed batch. Planning stops if it throws. */
  onBatch: (rowCount: number) => void;
};

export type RowReference = { fileName: string; rowNumber: number };

const validatedEntries = new WeakSet<Entry>();

/** Whether a builder made this very object from the content schema's output, so that storing it needs no second pass. */
export function isValidatedEntry(entry: Entry): boolean {
  return validatedEntries.has(entry);
}

/** The plan under construction, and the operations that every kind of table shares. */
export function createPlanBuilder(options: PlanOptions) {
  const plan = createEmptyPlan(options.journal);
  const entrySchema = createEntryContentSchema(options.currentTime);
  const noticesByKey = new Map<string, ImportNotice>();

  function getNotice(
    listName: "omissions" | "adjustments",
    fileName: string,
    reason: string,
  ) {
    return getOrCreate(noticesByKey, `${fileName}\n${reason}`, () => {
      const notice = { fileName, reason, rowNumbers: [], columnNames: [] };
      plan[listName].push(notice);
      return notice;
    });
  }

  function omitRow(
    { fileName, rowNumber }: RowReference,
    reason: string,
  ): undefined {
    getNotice("omissions", fileName, reason).rowNumbers.push(rowNumber);
  }

  /** The output of schema; undefined after leaving the row out with the first issue as the reason. */
  function validateRow<Output>(
    row: RowReference,
    schema: z.ZodType<Output>,
    input: unknown,
  ): Output | undefined {
    const result = schema.safeParse(input);
    if (result.success) return result.data;
    const [issue] = result.error.issues;
    // Only the first sentence, so that rows with the same fault share one notice.
    return omitRow(
      row,
      `${String(issue?.path.at(-1))}: ${issue?.message.split(/\.(?: |$)/)[0]}`,
    );
  }

  return {
    ...options,
    plan,

    bottleSchema: createBottleContentSchema(options.currentTime),
    omitRow,
    omitColumn: (fileName: string, header: string, reason: string) =>
      void getNotice("omissions", fileName, reason).columnNames.push(header),
    adjustRow: ({ fileName, rowNumber }: RowReference, reason: string) =>
      void getNotice("adjustments", fileName, reason).rowNumbers.push(
        rowNumber,
      ),
    validateRow,
    /** Undefined after leaving the row out. */
    createEntry(
      row: RowReference,
      input: unknown,
      metadata: Pick<Entry, "id" | "createdAt">,
    ): Entry | undefined {
      const content = validateRow(row, entrySchema, input);
      if (!content) return undefined;
      const entry = Object.assign(
        buildEntry(metadata.id, content, metadata.createdAt),
        metadata,
      );
      validatedEntries.add(entry);
      return entry;
    },
    forEachRow<Row>(
      rows: Row[],
      processRow: (row: Row, rowIndex: number) => void,
    ): Promise<void> {
      let rowIndex = 0;
      return processInBatches(rows, BATCH_SIZE, (batch) => {
        for (const row of batch) processRow(row, rowIndex++);
        options.onBatch(batch.length);
      });
    },
  };
}

export type PlanBuilder = ReturnType<typeof createPlanBuilder>;
