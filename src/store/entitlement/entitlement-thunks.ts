import { millisecondsInDay } from "date-fns/constants";
import { getElapsedMs, isProCacheTooOld } from "@/lib/entitlement";
import type { Settings } from "@/lib/types";
import type {
  Entitlement,
  PlanId,
  PurchaseOutcome,
} from "@/services/billing/billing-service";
import { readClock } from "@/store/clock/clock-thunks";
import { saveSettings } from "@/store/settings/settings-thunks";
import type { AppThunk, ThunkContext } from "@/store/thunk-context";
import { selectIsPurchasePending } from "./entitlement-selectors";

// StoreKit reports no declined request, and Apple discards an unanswered one after a day.
const UNLISTED_PENDING_LIFETIME_MS = millisecondsInDay;

export type BillingOutcome =
  | PurchaseOutcome
  | "inactive"
  | "restore-cancelled"
  | "unreachable"
  | "storage-failed";

/** Null when the store is unreachable. A TypeError is the app's own fault, so it is also reported. */
function catchStoreFailure<Result>(
  request: Promise<Result>,
  { reportError }: ThunkContext,
): Promise<Result | null> {
  return request.catch((error) => {
    if (error instanceof TypeError) reportError(error);
    return null;
  });
}

/** Compares the cached entitlement with the clock again, and records its expiry. */
export function evaluateEntitlement(): AppThunk<void> {
  return (dispatch, getState) => {
    const currentTimeMs = dispatch(readClock()).getTime();
    const isNewlyExpired = (settings: Settings) =>
      settings.proActive &&
      !settings.proCacheExpired &&
      isProCacheTooOld(settings, currentTimeMs);
    if (!isNewlyExpired(getState().settings)) return;
    // Tested again inside the write, because a successful check can be queued before it.
    void dispatch(
      saveSettings((_timestamp, settings) =>
        isNewlyExpired(settings) ? { proCacheExpired: true } : {},
      ),
    );
  };
}

function saveEntitlement({
  active,
  isPending,
}: Omit<Entitlement, "expiresAt">): AppThunk<Promise<BillingOutcome>> {
  return async (dispatch, getState, context) => {
    context.entitlementSequenceNumber += 1;
    const result = await dispatch(
      saveSettings(
        (timestamp, { proActive, proEndedAt, purchasePendingAt }) => {
          const staysPending =
            isPending ??
            getElapsedMs(purchasePendingAt, Date.parse(timestamp)) <
              UNLISTED_PENDING_LIFETIME_MS;
          const lapseTimestamp = proActive ? timestamp : proEndedAt;
          return {
            proActive: active,
            proCheckedAt: timestamp,
            proCacheExpired: false,
            proEndedAt: active ? null : lapseTimestamp,
            purchasePendingAt:
              !active && staysPending ? (purchasePendingAt ?? timestamp) : null,
          };
        },
      ),
    );
    if (!result.ok) return "storage-failed";
    if (active) return "active";
    return selectIsPurchasePending(getState()) ? "pending" : "inactive";
  };
}

/** A failed or superseded check writes nothing, so it neither extends nor ends Pro. */
export function checkEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    dispatch(evaluateEntitlement());
    const sequenceNumber = ++context.entitlementSequenceNumber;
    const entitlement = await catchStoreFailure(
      context.billing.getEntitlement(),
      context,
    );
    if (entitlement && sequenceNumber === context.entitlementSequenceNumber)
      await dispatch(saveEntitlement(entitlement));
  };
}

/** Runs outside the paywall's lifetime, so a purchase that completes after Close unlocks Pro. */
export function purchasePlan(
  planId: PlanId,
  signal: AbortSignal,
): AppThunk<Promise<BillingOutcome>> {
  return async (dispatch, _getState, context) => {
    const outcome =
      (await catchStoreFailure(
        context.billing.purchase(planId, signal),
        context,
      )) ?? "unreachable";
    if (outcome === "pending") {
      context.entitlementSequenceNumber += 1;
      await dispatch(
        saveSettings((purchasePendingAt) => ({ purchasePendingAt })),
      );
    }
    return outcome === "active"
      ? dispatch(saveEntitlement({ active: true }))
      : outcome;
  };
}

export function restorePurchases(): AppThunk<Promise<BillingOutcome>> {
  return async (dispatch, getState, context) => {
    const sequenceNumber = context.entitlementSequenceNumber;
    const entitlement = await catchStoreFailure(
      context.billing.restore(),
      context,
    );
    if (!entitlement) return "unreachable";
    if (entitlement === "cancelled") return "restore-cancelled";
    // Like a check, an empty restore must not undo a purchase made while it ran.
    if (
      entitlement.active ||
      sequenceNumber === context.entitlementSequenceNumber
    )
      return dispatch(saveEntitlement(entitlement));
    return entitlement.isPending || selectIsPurchasePending(getState())
      ? "pending"
      : "inactive";
  };
}
