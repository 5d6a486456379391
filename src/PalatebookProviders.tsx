import type { PropsWithChildren } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { Provider as StoreProvider } from "react-redux";
import { AppThemeProvider } from "@/components/layout/AppThemeProvider";
import { DialogHost } from "@/components/layout/DialogHost";
import { LaunchGate } from "@/components/layout/LaunchGate";
import { TouchRecorder } from "@/components/layout/TouchRecorder";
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
              <TouchRecorder>
                <AppThemeProvider>
                  <DialogHost>
                    <LaunchGate>{children}</LaunchGate>
                  </DialogHost>
                </AppThemeProvider>
              </TouchRecorder>
            </SnackbarProvider>
          </StoreProvider>
        </RuntimeContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
