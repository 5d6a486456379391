import type { NetworkState } from "expo-network";
import pTimeout from "p-timeout";
import type {
  NativePurchase,
  StoreBillingNativeModule,
} from "../../../modules/store-billing/types";
import { PLAN_IDS, type BillingService } from "./billing-service";
import {
  classifyFailure,
  createStoreError,
  isActivePurchase,
  toEntitlement,
  toPurchaseOutcome,
  unwrapResult,
} from "./classify-results";
import {
  getPlanOffer,
  listProductIds,
  type StoreCatalog,
} from "./store-catalog";

const STORE_TIMEOUT_MS = 15_000;

export type BillingDependencies = {
  nativeModule: StoreBillingNativeModule | null;
  catalog: StoreCatalog;
  getNetworkState(): Promise<NetworkState>;
  openUrl(url: string): Promise<void>;
};

export function createBillingService({
  nativeModule,
  catalog,
  getNetworkState,
  openUrl,
}: BillingDependencies): BillingService {
  const productIds = listProductIds(catalog);

  function getNativeModule() {
    if (!nativeModule)
      throw new Error(
        "nativeModule is null: this build does not contain StoreBilling.",
      );
    return nativeModule;
  }

  /** Both stores answer from a cache when offline, which would extend or end Pro wrongly. */
  async function assertOnline() {
    const { isConnected, isInternetReachable } = await getNetworkState();
    if (isConnected === false || isInternetReachable === false)
      throw new Error("The device is offline.");
  }

  /** For requests that show no system UI; time spent in a system sheet has no limit. */
  function runTimedRequest<Result>(
    sendRequest: () => Result | Promise<Result>,
  ): Promise<Result> {
    return pTimeout(assertOnline().then(sendRequest), {
      milliseconds: STORE_TIMEOUT_MS,
    });
  }

  /** Keeps this app's purchases and acknowledges them. The next query retries a failed acknowledgement. */
  function filterAndAcknowledgePurchases(allPurchases: NativePurchase[]) {
    const purchases = allPurchases.filter((purchase) =>
      purchase.productIds.some((id) => productIds.includes(id)),
    );
    void Promise.allSettled(
      purchases
        .filter(isActivePurchase)
        .map(async ({ isAcknowledged, purchaseToken }) => {
          if (purchaseToken && !isAcknowledged)
            await getNativeModule().acknowledgePurchase(purchaseToken);
        }),
    );
    return purchases;
  }

  function loadOffers() {
    return runTimedRequest(
      async () =>
        unwrapResult(await getNativeModule().loadOffers(productIds)).offers,
    );
  }

  function queryPurchases() {
    return runTimedRequest(async () =>
      filterAndAcknowledgePurchases(
        unwrapResult(await getNativeModule().queryPurchases()).purchases,
      ),
    );
  }

  return {
    async getPlans() {
      const offers = await loadOffers();
      return PLAN_IDS.map((id) => ({
        id,
        displayPrice: getPlanOffer(catalog, offers, id).displayPrice,
      }));
    },

    async purchase(planId, signal) {
      const { productId, offerToken = null } = getPlanOffer(
        catalog,
        await loadOffers(),
        planId,
      );
      if (signal.aborted) return "cancelled";
      const result = await getNativeModule().launchPurchase(
        productId,
        offerToken,
      );
      if (result.ok)
        return toPurchaseOutcome(
          filterAndAcknowledgePurchases(result.purchases),
        );
      const failureClass = classifyFailure(result.failure);
      if (failureClass === "unreachable")
        throw createStoreError(result.failure);
      return failureClass === "already-owned"
        ? toPurchaseOutcome(await queryPurchases())
        : failureClass;
    },

    async restore() {
      await runTimedRequest(() => undefined);
      const result = await getNativeModule().syncPurchases();
      if (!result.ok && classifyFailure(result.failure) !== "cancelled")
        throw createStoreError(result.failure);
      return toEntitlement(await queryPurchases());
    },

    getEntitlement: async () => toEntitlement(await queryPurchases()),

    addPurchaseListener(listener) {
      const subscription = nativeModule?.addListener(
        "onPurchasesChanged",
        listener,
      );
      return () => subscription?.remove();
    },

    openSubscriptionManagement: () => openUrl(catalog.managementUrl),
  };
}
