import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { AppServices } from "@/services/app-services";
import { PalatebookProviders } from "./PalatebookProviders";

// LaunchGate hides the splash screen.
void preventAutoHideAsync();

const routeContext = require.context("./app");

export function PalatebookApp({ services }: { services: AppServices }) {
  return (
    <PalatebookProviders services={services}>
      <ExpoRoot context={routeContext} />
    </PalatebookProviders>
  );
}
