import { AgeGateScreen } from "@/components/onboarding/AgeGateScreen";

export default function AgeGateRoute() {
  return <AgeGateScreen />;
}
