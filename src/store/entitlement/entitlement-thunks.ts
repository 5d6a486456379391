import type {
  PlanId,
  PurchaseOutcome,
} from "@/services/billing/billing-service";
import { readClock } from "@/store/clock/clock-thunks";
import { saveSettings } from "@/store/settings/settings-thunks";
import type { AppThunk } from "@/store/thunk-context";

export type BillingOutcome =
  PurchaseOutcome | "inactive" | "unreachable" | "storage-failed";

/** Compares the cached entitlement with the clock again. */
export function evaluateEntitlement(): AppThunk<void> {
  return (dispatch) => {
    dispatch(readClock());
  };
}

function saveEntitlement(
  proActive: boolean,
): AppThunk<Promise<BillingOutcome>> {
  return async (dispatch, _getState, context) => {
    context.entitlementSequenceNumber += 1;
    const result = await dispatch(
      saveSettings((proCheckedAt) => ({ proActive, proCheckedAt })),
    );
    if (!result.ok) return "storage-failed";
    return proActive ? "active" : "inactive";
  };
}

/** A failed or superseded check writes nothing, so it neither extends nor ends Pro. */
export function checkEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    dispatch(evaluateEntitlement());
    const sequenceNumber = ++context.entitlementSequenceNumber;
    const entitlement = await context.billing
      .getEntitlement()
      .catch(() => null);
    if (entitlement && sequenceNumber === context.entitlementSequenceNumber) {
      await dispatch(saveEntitlement(entitlement.active));
    }
  };
}

/** Runs outside the paywall's lifetime, so a purchase that completes after Close unlocks Pro. */
export function purchasePlan(
  planId: PlanId,
  signal: AbortSignal,
): AppThunk<Promise<BillingOutcome>> {
  return async (dispatch, _getState, { billing }) => {
    const outcome = await billing
      .purchase(planId, signal)
      .catch(() => "unreachable" as const);
    return outcome === "active" ? dispatch(saveEntitlement(true)) : outcome;
  };
}

export function restorePurchases(): AppThunk<Promise<BillingOutcome>> {
  return async (dispatch, _getState, context) => {
    const sequenceNumber = context.entitlementSequenceNumber;
    const entitlement = await context.billing.restore().catch(() => null);
    if (!entitlement) return "unreachable";
    // Like a check, an empty restore must not undo a purchase made while it ran.
    if (
      !entitlement.active &&
      sequenceNumber !== context.entitlementSequenceNumber
    )
      return "inactive";
    return dispatch(saveEntitlement(entitlement.active));
  };
}
