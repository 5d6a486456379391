import type { UnknownAction } from "@reduxjs/toolkit";
import type { z } from "zod";
import { writeSettings } from "@/db/settings-repository";
import type { Database } from "@/db/tables";
import type { Settings } from "@/lib/types";
import {
  entitlementEvaluated,
  selectIsPro,
} from "@/store/entitlement/entitlement-slice";
import type { RootState } from "./root-reducer";
import { getDatabase, type AppThunk, type ThunkContext } from "./thunk-context";

type FailureReason = "invalid" | "pro-required" | "storage";

export type WriteFailure = {
  ok: false;
  reason: FailureReason;
  message: string;
};
export type WriteResult = { ok: true } | WriteFailure;
export type WriteThunk = AppThunk<Promise<WriteResult>>;

export type WriteContext = Pick<ThunkContext, "createId" | "pendingDrafts"> & {
  transaction: Database;
  /** Equal to the database, because writes run one at a time. */
  state: RootState;
  currentTime: Date;
};

/** Aborts a write that breaks a rule. message is shown to the user. */
export class WriteRejectedError extends Error {
  readonly reason: FailureReason;

  constructor(reason: FailureReason, message: string) {
    super(message);
    this.reason = reason;
  }
}

const STORAGE_FAILURE: WriteFailure = {
  ok: false,
  reason: "storage",
  message:
    "Couldn’t save to this device’s storage. Check that it has free space, then try again.",
};

/**
 * The only way to change stored data: runs write in one transaction, then
 * dispatches the action that it returns. A failure changes neither.
 */
export function createWrite(
  write: (context: WriteContext) => Promise<UnknownAction | null>,
): WriteThunk {
  return (dispatch, getState, context) =>
    context.writeMutex.runExclusive(async () => {
      const { createId, pendingDrafts } = context;
      const currentTime = context.getCurrentTime();
      dispatch(entitlementEvaluated(currentTime.getTime()));
      let action;
      try {
        action = await getDatabase(context)
          .transaction()
          .execute((transaction) =>
            write({
              transaction,
              state: getState(),
              currentTime,
              createId,
              pendingDrafts,
            }),
          );
      } catch (error) {
        return error instanceof WriteRejectedError
          ? { ok: false, reason: error.reason, message: error.message }
          : STORAGE_FAILURE;
      }
      if (action) dispatch(action);
      return { ok: true };
    });
}

export function assertPro(state: RootState): void {
  if (!selectIsPro(state))
    throw new WriteRejectedError("pro-required", "This needs Palatebook Pro.");
}

export function createProWrite(
  write: Parameters<typeof createWrite>[0],
): WriteThunk {
  return createWrite((context) => {
    assertPro(context.state);
    return write(context);
  });
}

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: z.input<Schema>,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new WriteRejectedError(
    "invalid",
    result.error.issues.map(({ message }) => message).join(" "),
  );
}

export function requireRecord<StoredRecord>(
  record: StoredRecord | undefined,
  recordName: string,
): StoredRecord {
  if (record) return record;
  throw new WriteRejectedError(
    "invalid",
    `This ${recordName} has been deleted.`,
  );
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
