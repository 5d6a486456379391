export const PLAN_IDS = ["monthly", "yearly"] as const;

export type PlanId = (typeof PLAN_IDS)[number];

export type Plan = {
  id: PlanId;
  /** The store's localized price for one period. */
  displayPrice: string;
};

export type Entitlement = {
  active: boolean;
  /** ISO timestamp, for display only; always null on Android. */
  expiresAt: string | null;
};

export type PurchaseOutcome = "active" | "pending" | "cancelled" | "failed";

/** The four store calls reject when the store is unreachable, offline or timed out. */
export type BillingService = {
  getPlans(): Promise<Plan[]>;
  /** Aborting signal before the system sheet opens resolves with "cancelled". */
  purchase(planId: PlanId, signal: AbortSignal): Promise<PurchaseOutcome>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Returns the function that removes listener. */
  addPurchaseListener(listener: () => void): () => void;
  /** Opens the store's own page for changing or cancelling the subscription. */
  openSubscriptionManagement(): Promise<void>;
};
