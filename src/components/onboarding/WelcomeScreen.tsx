import { AppButton } from "@/components/ui/AppButton";
import { useWrite } from "@/hooks/use-write";
import { loadExamples } from "@/store/entries/example-thunks";
import { completeOnboarding } from "@/store/settings/settings-thunks";
import { OnboardingCard } from "./OnboardingCard";

export function WelcomeScreen() {
  const runWrite = useWrite();
  return (
    <OnboardingCard
      title="Welcome"
      message="Score the nose, palate and finish of anything you taste, with no account and no signal needed. Six examples show how, and you can remove them any time."
    >
      <AppButton mode="contained" onPress={() => runWrite(loadExamples())}>
        Load example journal
      </AppButton>
      <AppButton mode="outlined" onPress={() => runWrite(completeOnboarding())}>
        Start empty
      </AppButton>
    </OnboardingCard>
  );
}
