import type { PropsWithChildren } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { Provider as StoreProvider } from "react-redux";
import { AppThemeProvider } from "@/components/layout/AppThemeProvider";
import { LaunchGate } from "@/components/layout/LaunchGate";
import { RuntimeContext } from "@/contexts/runtime-context";
import { SnackbarProvider } from "@/contexts/snackbar-context";
import type { AppRuntime } from "@/store/app-runtime";

/** The app's contexts sit above PaperProvider, because a dialog receives only the contexts above its portal host. */
export function PalatebookProviders({
  runtime,
  children,
}: PropsWithChildren<{ runtime: AppRuntime }>) {
  return (
    <GestureHandlerRootView>
      {/* Preloading flashes the iOS keyboard at launch. */}
      <KeyboardProvider preload={false}>
        <RuntimeContext value={runtime}>
          <StoreProvider store={runtime.store}>
            <SnackbarProvider>
              <AppThemeProvider>
                <LaunchGate>{children}</LaunchGate>
              </AppThemeProvider>
            </SnackbarProvider>
          </StoreProvider>
        </RuntimeContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
