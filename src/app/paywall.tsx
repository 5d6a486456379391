import { useLocalSearchParams } from "expo-router";
import { PaywallScreen } from "@/components/paywall/PaywallScreen";
import { PAYWALL_MESSAGES, type PaywallReason } from "@/lib/entitlement";

export default function PaywallRoute() {
  const { reason } = useLocalSearchParams<{ reason: PaywallReason }>();
  return (
    <PaywallScreen
      reason={Object.hasOwn(PAYWALL_MESSAGES, reason) ? reason : "entryLimit"}
    />
  );
}
