import { useState } from "react";
import { AppButton } from "@/components/ui/AppButton";
import { useWrite } from "@/hooks/use-write";
import { confirmAge } from "@/store/settings/settings-thunks";
import { OnboardingCard } from "./OnboardingCard";

export function AgeGateScreen() {
  const runWrite = useWrite();
  const [hasExited, setHasExited] = useState(false);

  if (hasExited)
    return (
      <OnboardingCard
        title="Goodbye for now"
        message="Palatebook is only for adults of legal drinking age. You can close the app now."
      />
    );
  return (
    <OnboardingCard
      title="Palatebook"
      message="A private tasting journal for adults of legal drinking age where they live."
    >
      <AppButton mode="contained" onPress={() => runWrite(confirmAge())}>
        I am of legal drinking age
      </AppButton>
      <AppButton onPress={() => setHasExited(true)}>Exit</AppButton>
    </OnboardingCard>
  );
}
