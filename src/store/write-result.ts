import { StorageError } from "@/db/storage-error";
import type { AppServices } from "@/services/app-services";

export type WriteFailure = {
  ok: false;
  reason: "invalid" | "pro-required" | "storage" | "unexpected";
  /** Shown to the user. */
  message: string;
};

export type WriteResult = { ok: true } | WriteFailure;

/** Aborts a write that breaks a rule. message is shown to the user. */
export class WriteRejectedError extends Error {
  readonly reason: WriteFailure["reason"];

  constructor(reason: WriteFailure["reason"], message: string) {
    super(message);
    this.reason = reason;
  }
}

const STORAGE_MESSAGE =
  "Couldn’t save to this device’s storage. Check that it has free space, then try again.";
const UNEXPECTED_MESSAGE =
  "Something went wrong in Palatebook. Nothing was changed, so you can try again.";

/** Classifies error, and reports it unless it is a rejection. */
export function toWriteFailure(
  error: unknown,
  { reportError }: Pick<AppServices, "reportError">,
  storageMessage = STORAGE_MESSAGE,
): WriteFailure {
  if (error instanceof WriteRejectedError)
    return { ok: false, reason: error.reason, message: error.message };
  reportError(error);
  return error instanceof StorageError
    ? { ok: false, reason: "storage", message: storageMessage }
    : { ok: false, reason: "unexpected", message: UNEXPECTED_MESSAGE };
}
