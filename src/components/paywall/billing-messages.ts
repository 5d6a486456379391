import type { BillingOutcome } from "@/store/entitlement/entitlement-thunks";

export const BILLING_MESSAGES: Record<BillingOutcome, string> = {
  active: "Palatebook Pro is active",
  inactive:
    "Nothing to restore: this store account has no active subscription.",
  pending:
    "Your purchase awaits approval. Pro unlocks as soon as it goes through.",
  cancelled: "Purchase cancelled.",
  failed:
    "The store couldn’t complete the purchase. Check your payment method and try again.",
  unreachable: "Store unavailable, try again later",
  "storage-failed":
    "Couldn’t save your subscription status on this device. Free some space, then tap Restore.",
};
