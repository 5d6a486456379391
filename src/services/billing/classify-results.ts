import type {
  NativeFailure,
  NativePurchase,
  NativeResult,
} from "../../../modules/store-billing/types";
import type { Entitlement, PurchaseOutcome } from "./billing-service";
import type { StoreCatalog } from "./store-catalog";

type FailureClass =
  "cancelled" | "unreachable" | "already-owned" | "in-progress" | "failed";

/** Every code that is not listed is "failed". */
const FAILURE_CLASSES: Partial<Record<NativeFailure["code"], FailureClass>> = {
  userCancelled: "cancelled",
  networkError: "unreachable",
  systemError: "unreachable",
  purchaseInProgress: "in-progress",
  [-3]: "unreachable", // SERVICE_TIMEOUT
  [-1]: "unreachable", // SERVICE_DISCONNECTED
  1: "cancelled", // USER_CANCELED
  2: "unreachable", // SERVICE_UNAVAILABLE
  6: "unreachable", // ERROR
  7: "already-owned", // ITEM_ALREADY_OWNED
  12: "unreachable", // NETWORK_ERROR
};

/** The meaning of a failure from the purchase sheet or the sign-in prompt. */
export function classifyFailure({ code }: NativeFailure): FailureClass {
  return FAILURE_CLASSES[code] ?? "failed";
}

export function createStoreError({
  source,
  code,
  message,
}: NativeFailure): Error {
  return new Error(
    `The store is unreachable (source ${source}, code ${code}): ${message}`,
  );
}

/** Throws on every failure, because a failed query must never read as "not subscribed". */
export function unwrapResult<Fields>(result: NativeResult<Fields>): Fields {
  if (!result.ok) throw createStoreError(result.failure);
  return result;
}

/** Ignores expiresAtMs, which is in the past during a grace period. */
export function isActivePurchase({
  state,
  revokedAtMs,
}: NativePurchase): boolean {
  return state === "purchased" && !revokedAtMs;
}

export function toEntitlement(
  purchases: NativePurchase[],
  { listsPendingPurchases }: StoreCatalog,
): Entitlement {
  const purchase = purchases.find(isActivePurchase);
  return {
    active: purchase !== undefined,
    isPending:
      listsPendingPurchases && !purchase
        ? toPurchaseOutcome(purchases) === "pending"
        : undefined,
    expiresAt: purchase?.expiresAtMs
      ? new Date(purchase.expiresAtMs).toISOString()
      : null,
  };
}

export function toPurchaseOutcome(
  purchases: NativePurchase[],
): PurchaseOutcome {
  if (purchases.some(isActivePurchase)) return "active";
  return purchases.some(({ state }) => state === "pending")
    ? "pending"
    : "failed";
}
