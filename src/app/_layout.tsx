import { Stack, ThemeProvider, type ErrorBoundaryProps } from "expo-router";
import { useEffect } from "react";
import { FailureScreen } from "@/components/layout/FailureScreen";
import { useServices } from "@/contexts/runtime-context";
import { useEntitlementChecks } from "@/hooks/entitlement/use-entitlement-checks";
import { useNavigationTheme } from "@/hooks/use-navigation-theme";
import { useAppSelector } from "@/hooks/use-store";
import { selectOnboardingStep } from "@/store/settings/settings-slice";

// The iOS back gesture would compete with dragging a slider.
const EDITOR_OPTIONS = {
  gestureEnabled: false,
  fullScreenGestureEnabled: false,
};

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  const { reportError } = useServices();
  useEffect(() => reportError(error), [error, reportError]);
  return (
    <FailureScreen
      title="Something went wrong"
      message="Your saved tastings and drafts are safe."
      detail={error.message}
      onRetry={retry}
    />
  );
}

export default function RootLayout() {
  const onboardingStep = useAppSelector(selectOnboardingStep);
  const navigationTheme = useNavigationTheme();

  useEntitlementChecks();

  return (
    <ThemeProvider value={navigationTheme}>
      <Stack screenOptions={{ headerShown: false }}>
        {/* A route that is not declared under a guard can be reached by deep link. */}
        <Stack.Protected guard={onboardingStep === "complete"}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="entries/new" options={EDITOR_OPTIONS} />
          <Stack.Screen name="entries/[id]" />
          <Stack.Screen name="entries/[id]/edit" options={EDITOR_OPTIONS} />
          <Stack.Screen name="bottles/new" />
          <Stack.Screen name="bottles/[id]" />
          <Stack.Screen name="bottles/[id]/edit" />
          <Stack.Screen name="collections/index" />
          <Stack.Screen name="collections/[id]" />
          <Stack.Screen name="import" />
          <Stack.Screen name="paywall" />
          <Stack.Screen name="terms" />
          <Stack.Screen name="privacy" />
          <Stack.Screen name="+not-found" />
        </Stack.Protected>
        <Stack.Protected guard={onboardingStep === "age-gate"}>
          <Stack.Screen name="(onboarding)/age-gate" />
        </Stack.Protected>
        <Stack.Protected guard={onboardingStep === "welcome"}>
          <Stack.Screen name="(onboarding)/welcome" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
