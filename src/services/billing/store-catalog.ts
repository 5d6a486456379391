import type { NativeOffer } from "../../../modules/store-billing/types";
import storeProducts from "../../../store-products.json";
import type { PlanId } from "./billing-service";

export type StoreCatalog = {
  plans: Record<PlanId, { productId: string; basePlanId?: string }>;
  managementUrl: string;
  listsPendingPurchases: boolean;
};

export const STORE_CATALOGS: Record<"ios" | "android", StoreCatalog> = {
  ios: {
    plans: storeProducts.ios,
    listsPendingPurchases: false,
    managementUrl: "https://apps.apple.com/account/subscriptions",
  },
  android: {
    plans: storeProducts.android,
    listsPendingPurchases: true,
    managementUrl: `https://play.google.com/store/account/subscriptions?sku=${storeProducts.android.monthly.productId}&package=${storeProducts.applicationId}`,
  },
};

export const BILLING_PERIODS: Record<PlanId, string> = {
  monthly: "P1M",
  yearly: "P1Y",
};

export function listProductIds({ plans }: StoreCatalog): string[] {
  return [...new Set(Object.values(plans).map(({ productId }) => productId))];
}

/** The plan's base offer. Promotions, and a product whose period contradicts the plan, never match. */
export function getPlanOffer(
  { plans }: StoreCatalog,
  offers: NativeOffer[],
  planId: PlanId,
): NativeOffer {
  const { productId, basePlanId = null } = plans[planId];
  const planOffer = offers.find(
    (offer) =>
      offer.productId === productId &&
      (offer.basePlanId ?? null) === basePlanId &&
      offer.billingPeriod === BILLING_PERIODS[planId] &&
      !offer.offerId,
  );
  if (!planOffer)
    throw new Error(`The store returned no offer for planId ${planId}.`);
  return planOffer;
}
