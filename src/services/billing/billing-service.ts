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
  /** Undefined while active, and on iOS, where a query does not list pending purchases. */
  isPending?: boolean;
};

export type PurchaseOutcome =
  "active" | "pending" | "cancelled" | "in-progress" | "failed";

/** The four store calls reject when the store is unreachable, offline or timed out. */
export type BillingService = {
  getPlans(): Promise<Plan[]>;
  /** Aborting signal before the system sheet opens resolves with "cancelled". */
  purchase(planId: PlanId, signal: AbortSignal): Promise<PurchaseOutcome>;
  /** "cancelled": the user dismissed the sign-in prompt, and the device has no subscription. */
  restore(): Promise<Entitlement | "cancelled">;
  getEntitlement(): Promise<Entitlement>;
  /** Calls listener on a store event and when the device comes online. Returns the function that removes it. */
  addChangeListener(listener: () => void): () => void;
  /** Opens the store's own page for changing or cancelling the subscription. */
  openSubscriptionManagement(): Promise<void>;
};
