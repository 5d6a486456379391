import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { AppRuntime } from "@/store/app-runtime";
import { PalatebookProviders } from "./PalatebookProviders";

// LaunchGate hides the splash screen.
void preventAutoHideAsync();

const routeContext = require.context("./app");

export function PalatebookApp({ runtime }: { runtime: AppRuntime }) {
  return (
    <PalatebookProviders runtime={runtime}>
      <ExpoRoot context={routeContext} />
    </PalatebookProviders>
  );
}
