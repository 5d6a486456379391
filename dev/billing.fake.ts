import { waitForTimeout } from "@/lib/timers";
import { PLAN_IDS } from "@/services/billing/billing-service";
import {
  BILLING_PERIODS,
  listProductIds,
  type StoreCatalog,
} from "@/services/billing/store-catalog";
import type {
  NativePurchase,
  StoreBillingNativeModule,
} from "../modules/store-billing/types";

export const BILLING_MODES = [
  "normal",
  "slow",
  "unreachable",
  "refusing",
  "pending",
] as const;

type FakeStoreState = {
  mode: (typeof BILLING_MODES)[number];
  subscription: "none" | "pending" | "purchased";
};

export const SLOW_RESPONSE_MS = 3_000;

const DISPLAY_PRICES = { monthly: "$2.99", yearly: "$19.99" };

/**
 * An in-memory app store. It replaces only the native module, so the real
 * adapter's classification, connectivity check and timeout run above it.
 */
export function createFakeStore(
  catalog: StoreCatalog,
  initialState: Partial<FakeStoreState> = {},
) {
  let state: FakeStoreState = {
    mode: "normal",
    subscription: "none",
    ...initialState,
  };
  const stateListeners = new Set<() => void>();
  const purchaseListeners = new Set<() => void>();

  function updateState(changes: Partial<FakeStoreState>) {
    state = { ...state, ...changes };
    for (const listener of stateListeners) listener();
  }

  function emitStoreEvent() {
    for (const listener of purchaseListeners) listener();
  }

  function listPurchases(): NativePurchase[] {
    const { subscription } = state;
    return subscription === "none"
      ? []
      : [{ productIds: listProductIds(catalog), state: subscription }];
  }

  /** fields is computed before the delay, so a slow response can be out of date. */
  async function sendResponse<Fields>(fields: Fields) {
    if (state.mode === "unreachable") throw new Error("Network request failed");
    if (state.mode === "slow") await waitForTimeout(SLOW_RESPONSE_MS);
    return { ok: true as const, ...fields };
  }

  const nativeModule: StoreBillingNativeModule = {
    loadOffers: () =>
      sendResponse({
        offers: PLAN_IDS.map((planId) => ({
          ...catalog.plans[planId],
          displayPrice: DISPLAY_PRICES[planId],
          billingPeriod: BILLING_PERIODS[planId],
        })),
      }),
    async launchPurchase() {
      await sendResponse({});
      if (state.mode === "refusing")
        return {
          ok: false,
          failure: { source: "play", code: 3, message: "Payment declined" },
        };
      updateState({
        subscription: state.mode === "pending" ? "pending" : "purchased",
      });
      return { ok: true, purchases: listPurchases() };
    },
    queryPurchases: () => sendResponse({ purchases: listPurchases() }),
    syncPurchases: async () => ({ ok: true }),
    acknowledgePurchase: () => sendResponse({}),
    addListener(_eventName, listener) {
      purchaseListeners.add(listener);
      return { remove: () => purchaseListeners.delete(listener) };
    },
  };

  return {
    nativeModule,
    emitStoreEvent,
    getState: () => state,
    setMode: (mode: FakeStoreState["mode"]) => updateState({ mode }),
    /** A change made outside the app: a lapse, or the approval of a pending purchase. */
    setSubscription(subscription: FakeStoreState["subscription"]) {
      updateState({ subscription });
      emitStoreEvent();
    },
    subscribe(listener: () => void) {
      stateListeners.add(listener);
      return () => void stateListeners.delete(listener);
    },
  };
}
