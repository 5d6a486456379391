import { WelcomeScreen } from "@/components/onboarding/WelcomeScreen";

export default function WelcomeRoute() {
  return <WelcomeScreen />;
}
