import { StorageError } from "@/db/storage-error";
import { PAYWALL_MESSAGES, type PaywallReason } from "@/lib/entitlement";
import type { AppServices } from "@/services/app-services";

export type WriteFailure = {
  ok: false;
  reason: "invalid" | "pro-required" | "storage" | "unexpected";
  /** Shown to the user. */
  message: string;
  /** Set when reason is "pro-required". */
  paywallReason?: PaywallReason;
};

export type WriteResult = { ok: true } | WriteFailure;

/** Aborts a write that breaks a rule. message is shown to the user. */
export class InvalidWriteError extends Error {}

export class ProRequiredError extends Error {
  readonly paywallReason: PaywallReason;

  constructor(paywallReason: PaywallReason) {
    super(PAYWALL_MESSAGES[paywallReason]);
    this.paywallReason = paywallReason;
  }
}

const STORAGE_MESSAGE =
  "Couldn’t save to this device’s storage. Check that it has free space, then try again.";
const UNEXPECTED_MESSAGE =
  "Something went wrong in Palatebook. Nothing was changed, so you can try again.";

/** Classifies error, and reports it unless a rule caused it. */
export function toWriteFailure(
  error: unknown,
  { reportError }: Pick<AppServices, "reportError">,
  storageMessage = STORAGE_MESSAGE,
): WriteFailure {
  if (error instanceof InvalidWriteError)
    return { ok: false, reason: "invalid", message: error.message };
  if (error instanceof ProRequiredError)
    return {
      ok: false,
      reason: "pro-required",
      message: error.message,
      paywallReason: error.paywallReason,
    };
  reportError(error);
  return error instanceof StorageError
    ? { ok: false, reason: "storage", message: storageMessage }
    : { ok: false, reason: "unexpected", message: UNEXPECTED_MESSAGE };
}
