import { useState, type PropsWithChildren } from "react";
import { View } from "react-native";
import { DialogRegistryContext } from "@/contexts/dialog-context";
import { useThemeTokens } from "@/hooks/use-theme-tokens";
import { layout } from "@/styles/layout";

/** Hides the screens from a screen reader while a dialog is open, because Paper's Modal does not trap focus. */
export function DialogHost({ children }: PropsWithChildren) {
  const { colors } = useThemeTokens();
  const [visibleDialogCount, setVisibleDialogCount] = useState(0);

  function registerDialog() {
    setVisibleDialogCount((dialogCount) => dialogCount + 1);
    return () => setVisibleDialogCount((dialogCount) => dialogCount - 1);
  }

  return (
    <View
      role="main"
      aria-hidden={visibleDialogCount > 0}
      collapsable={false}
      style={[layout.fill, { backgroundColor: colors.background }]}
    >
      <DialogRegistryContext value={registerDialog}>
        {children}
      </DialogRegistryContext>
    </View>
  );
}
