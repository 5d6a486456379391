import { useState, type PropsWithChildren } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { Provider as StoreProvider } from "react-redux";
import { AppThemeProvider } from "@/components/layout/AppThemeProvider";
import { LaunchGate } from "@/components/layout/LaunchGate";
import { IndexerContext } from "@/contexts/history-context";
import { ServicesContext } from "@/contexts/services-context";
import { SnackbarProvider } from "@/contexts/snackbar-context";
import type { AppServices } from "@/services/app-services";
import { createAppStore } from "@/store/create-app-store";

/** The app's contexts sit above PaperProvider, because a dialog receives only the contexts above its portal host. */
export function PalatebookProviders({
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
