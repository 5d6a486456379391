import { PaywallScreen } from "@/components/paywall/PaywallScreen";

export default function PaywallRoute() {
  return <PaywallScreen />;
}
