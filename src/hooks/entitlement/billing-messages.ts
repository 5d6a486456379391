import { Platform } from "react-native";
import type { BillingOutcome } from "@/store/entitlement/entitlement-thunks";

export const BILLING_MESSAGES: Record<BillingOutcome, string> = {
  active: "Palatebook Pro is active",
  inactive:
    "Nothing to restore: this store account has no active subscription. If yours is paused or on hold, resume it in Settings, under Manage subscription.",
  get pending() {
    // Play refunds a payment that the app has not acknowledged within 3 days.
    return Platform.OS === "android"
      ? "Your purchase awaits approval. Reopen Palatebook within 3 days of paying, or Google Play refunds it."
      : "Your purchase awaits approval. Pro unlocks as soon as it goes through.";
  },
  cancelled: "Purchase cancelled.",
  "restore-cancelled":
    "Restore cancelled. Sign in to the store to restore a subscription.",
  "in-progress":
    "A purchase is already in progress. Finish it in the store’s window.",
  failed:
    "The store couldn’t complete the purchase. Check your payment method and try again.",
  unreachable: "Store unavailable, try again later",
  "storage-failed":
    "Couldn’t save your subscription status on this device. Free some space, then tap Restore.",
};
