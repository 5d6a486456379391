import { useState, type PropsWithChildren } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { Provider as StoreProvider } from "react-redux";
import { AppThemeProvider } from "@/components/AppThemeProvider";
import { LaunchGate } from "@/components/LaunchGate";
import { IndexerContext } from "@/hooks/use-history-index";
import { ServicesContext } from "@/hooks/use-services";
import { SnackbarProvider } from "@/hooks/use-snackbar";
import type { AppServices } from "@/services/app-services";
import { createAppStore } from "@/store/create-app-store";

/** The app's contexts sit above PaperProvider, because a dialog receives only the contexts above its portal host. */
export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: AppServices }>) {
  const [{ store, indexer }] = useState(() => createAppStore(services));
  return (
    <GestureHandlerRootView>
      {/* Preloading flashes the iOS keyboard at launch. */}
      <KeyboardProvider preload={false}>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <IndexerContext value={indexer}>
              <SnackbarProvider>
                <AppThemeProvider>
                  <LaunchGate>{children}</LaunchGate>
                </AppThemeProvider>
              </SnackbarProvider>
            </IndexerContext>
          </StoreProvider>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
