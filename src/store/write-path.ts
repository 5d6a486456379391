import type { UnknownAction } from "@reduxjs/toolkit";
import type { z } from "zod";
import { truncateWriteAheadLog } from "@/db/database";
import { writeSettings } from "@/db/settings-repository";
import type { Database } from "@/db/tables";
import type { PaywallReason } from "@/lib/entitlement";
import type { Settings } from "@/lib/types";
import { readClock } from "@/store/clock/clock-thunks";
import { selectIsPro } from "@/store/entitlement/entitlement-selectors";
import { loadRemainingEntries } from "@/store/journal/load-remaining-entries";
import type { RootState } from "./root-reducer";
import { getDatabase, type AppThunk, type ThunkContext } from "./thunk-context";
import {
  InvalidWriteError,
  ProRequiredError,
  toWriteFailure,
  type WriteResult,
} from "./write-result";

export type WriteThunk = AppThunk<Promise<WriteResult>>;

export type WriteContext = Pick<ThunkContext, "createId"> & {
  transaction: Database;
  /** Equal to the database, because writes run one at a time. */
  state: RootState;
  currentTime: Date;
};

type TransactionBody = (context: WriteContext) => Promise<UnknownAction | null>;

/**
 * The only way to change stored data: calls runStatements in one transaction, then
 * dispatches the action that it returns. A failure changes neither.
 */
export function createWrite(runStatements: TransactionBody): WriteThunk {
  return (dispatch, getState, context) =>
    context.writeMutex.runExclusive(async () => {
      const { createId } = context;
      const currentTime = dispatch(readClock());
      let action;
      try {
        await dispatch(loadRemainingEntries());
        action = await getDatabase(context)
          .transaction()
          .execute((transaction) =>
            runStatements({
              transaction,
              state: getState(),
              currentTime,
              createId,
            }),
          );
      } catch (error) {
        return toWriteFailure(error, context);
      }
      if (action) dispatch(action);
      return { ok: true };
    });
}

/** Runs deleteWrite, then removes the deleted rows' bytes from the write-ahead log. */
export function eraseAfterWrite(deleteWrite: WriteThunk): WriteThunk {
  return async (dispatch, _getState, context) => {
    const result = await dispatch(deleteWrite);
    if (result.ok)
      void truncateWriteAheadLog(getDatabase(context)).catch(
        context.reportError,
      );
    return result;
  };
}

export function assertPro(
  state: RootState,
  paywallReason: PaywallReason,
): void {
  if (!selectIsPro(state)) throw new ProRequiredError(paywallReason);
}

export function createProWrite(
  paywallReason: PaywallReason,
  runStatements: TransactionBody,
): WriteThunk {
  return createWrite((context) => {
    assertPro(context.state, paywallReason);
    return runStatements(context);
  });
}

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: z.input<Schema>,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new InvalidWriteError(
    result.error.issues.map(({ message }) => message).join(" "),
  );
}

export function requireRecord<StoredRecord>(
  record: StoredRecord | undefined,
  recordName: string,
): StoredRecord {
  if (record) return record;
  throw new InvalidWriteError(`This ${recordName} has been deleted.`);
}

/** Stores the current settings with changes applied, and returns them. */
export async function updateSettings(
  { transaction, state }: WriteContext,
  changes: Partial<Settings>,
): Promise<Settings> {
  const settings = { ...state.settings, ...changes };
  await writeSettings(transaction, settings);
  return settings;
}
