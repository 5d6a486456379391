import { chunk } from "es-toolkit/array";
import isEqual from "fast-deep-equal";
import { insertRows } from "@/db/bulk-statements";
import { insertEntries } from "@/db/entry-repository";
import { deleteImportedRecords, insertRelations } from "@/db/import-repository";
import { applyPlan, type CsvImportPlan } from "@/lib/import/import-plan";
import { isValidatedEntry } from "@/lib/import/plan-builder";
import { compareDescending } from "@/lib/ordering";
import { createBottleContentSchema } from "@/lib/schemas/bottle";
import { createEntryContentSchema } from "@/lib/schemas/entry";
import type { JournalRecords } from "@/lib/types";
import { selectImportPaywallReason } from "@/store/entitlement/entitlement-selectors";
import { recordsReplaced } from "@/store/events";
import { selectJournalRecords } from "@/store/journal/journal-selectors";
import type { RootState } from "@/store/root-reducer";
import {
  createWrite,
  eraseAfterWrite,
  parseInput,
  type WriteThunk,
} from "@/store/write-path";
import { InvalidWriteError, ProRequiredError } from "@/store/write-result";

const BATCH_SIZE = 1_000;

function assertUnchanged(state: RootState, expectedRecords: JournalRecords) {
  if (!isEqual(selectJournalRecords(state), expectedRecords))
    throw new InvalidWriteError(
      "Your journal has changed in the meantime, so nothing was done.",
    );
}

/** Stores all of plan or none of it. onProgress receives the fraction of its entries written. */
export function importRecords(
  plan: CsvImportPlan,
  onProgress: (fraction: number) => void,
): WriteThunk {
  return createWrite(async ({ transaction, state, currentTime }) => {
    assertUnchanged(state, plan.journal);
    const paywallReason = selectImportPaywallReason(state, plan);
    if (paywallReason) throw new ProRequiredError(paywallReason);

    const bottleSchema = createBottleContentSchema(currentTime);
    for (const bottle of plan.bottles) parseInput(bottleSchema, bottle);
    await insertRows(transaction, "bottles", plan.bottles);

    const entrySchema = createEntryContentSchema(currentTime);
    let writtenCount = 0;
    // In id order, each batch changes few pages of the primary key's index.
    const entries = [...plan.entries].sort((left, right) =>
      compareDescending(right.id, left.id),
    );
    for (const batch of chunk(entries, BATCH_SIZE)) {
      for (const entry of batch) {
        if (!isValidatedEntry(entry)) parseInput(entrySchema, entry);
      }
      await insertEntries(transaction, batch);
      writtenCount += batch.length;
      onProgress(writtenCount / plan.entries.length);
    }
    await insertRelations(transaction, plan);
    return recordsReplaced(applyPlan(plan));
  });
}

/** Removes what plan added. It is refused once the records differ from importedRecords, their state after the import. */
export function undoImport(
  plan: CsvImportPlan,
  importedRecords: JournalRecords,
): WriteThunk {
  return eraseAfterWrite(
    createWrite(async ({ transaction, state }) => {
      assertUnchanged(state, importedRecords);
      await deleteImportedRecords(transaction, plan);
      return recordsReplaced(plan.journal);
    }),
  );
}
