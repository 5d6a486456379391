import { retry } from "es-toolkit/function";
import type { NetworkState } from "expo-network";
import pTimeout from "p-timeout";
import { getErrorMessage } from "@/lib/errors";
import type {
  NativePurchase,
  NativeResult,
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
// Long enough to sign in; after it, Restore continues without the sync.
const SYNC_TIMEOUT_MS = 120_000;
const ACKNOWLEDGEMENT_BACKOFF = {
  retries: 6,
  delay: (attemptIndex: number) => 2_000 * 3 ** attemptIndex,
};

export type BillingDependencies = {
  nativeModule: StoreBillingNativeModule | null;
  catalog: StoreCatalog;
  getNetworkState(): Promise<NetworkState>;
  addNetworkListener(listener: (state: NetworkState) => void): {
    remove(): void;
  };
  openUrl(url: string): Promise<void>;
};

function toSyncFailure(error: unknown): NativeResult {
  return {
    ok: false,
    failure: {
      source: "storekit",
      code: "systemError",
      message: getErrorMessage(error),
    },
  };
}

function isOnline({ isConnected, isInternetReachable }: NetworkState): boolean {
  return isConnected !== false && isInternetReachable !== false;
}

export function createBillingService({
  nativeModule,
  catalog,
  getNetworkState,
  addNetworkListener,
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
    const networkState = await getNetworkState();
    if (!isOnline(networkState))
      throw new Error(
        `The device is offline: networkState is ${JSON.stringify(networkState)}.`,
      );
  }

  /** For requests that show no system UI; time spent in a system sheet has no limit. */
  function runTimedRequest<Result>(
    sendRequest: () => Result | Promise<Result>,
  ): Promise<Result> {
    return pTimeout(assertOnline().then(sendRequest), {
      milliseconds: STORE_TIMEOUT_MS,
    });
  }

  /** Retries a transient failure, because Play refunds a purchase that is unacknowledged after 3 days. */
  function acknowledgePurchase(purchaseToken: string) {
    return retry(
      () =>
        runTimedRequest(async () => {
          const result =
            await getNativeModule().acknowledgePurchase(purchaseToken);
          if (!result.ok && classifyFailure(result.failure) === "unreachable")
            throw createStoreError(result.failure);
        }),
      ACKNOWLEDGEMENT_BACKOFF,
    );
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
            await acknowledgePurchase(purchaseToken);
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

  async function getEntitlement() {
    return toEntitlement(await queryPurchases(), catalog);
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
      if (result.ok) {
        // StoreKit can return an old transaction, and only a query tells a grace period from a lapse.
        const isExpired = result.purchases.some(
          ({ expiresAtMs }) => expiresAtMs && expiresAtMs <= Date.now(),
        );
        return toPurchaseOutcome(
          isExpired
            ? await queryPurchases()
            : filterAndAcknowledgePurchases(result.purchases),
        );
      }
      const failureClass = classifyFailure(result.failure);
      if (failureClass === "unreachable")
        throw createStoreError(result.failure);
      return failureClass === "already-owned"
        ? toPurchaseOutcome(await queryPurchases())
        : failureClass;
    },

    async restore() {
      await runTimedRequest(() => undefined);
      const syncResult = await pTimeout(getNativeModule().syncPurchases(), {
        milliseconds: SYNC_TIMEOUT_MS,
      }).catch(toSyncFailure);
      const entitlement = await getEntitlement();
      if (syncResult.ok || entitlement.active) return entitlement;
      if (classifyFailure(syncResult.failure) === "cancelled")
        return "cancelled";
      throw createStoreError(syncResult.failure);
    },

    getEntitlement,

    addChangeListener(listener) {
      const subscriptions = [
        nativeModule?.addListener("onPurchasesChanged", listener),
        addNetworkListener(
          (networkState) => isOnline(networkState) && listener(),
        ),
      ];
      return () =>
        subscriptions.forEach((subscription) => subscription?.remove());
    },

    openSubscriptionManagement: () => openUrl(catalog.managementUrl),
  };
}
