import { useState, type PropsWithChildren } from "react";
import { View } from "react-native";
import { DialogRegistryContext } from "@/contexts/dialog-context";
import { useThemeTokens } from "@/hooks/use-theme-tokens";
import { layout } from "@/styles/layout";

/** Hides the screens from a screen reader while a dialog is open, because Paper's Modal does not trap focus. */
export function DialogHost({ children }: PropsWithChildren) {
  const { colors } = useThemeTokens();
  const [openDialogCount, setOpenDialogCount] = useState(0);

  function registerDialog() {
    setOpenDialogCount((dialogCount) => dialogCount + 1);
    return () => setOpenDialogCount((dialogCount) => dialogCount - 1);
  }

  return (
    <View
      role="main"
      aria-hidden={openDialogCount > 0}
      collapsable={false}
      style={[layout.fill, { backgroundColor: colors.background }]}
    >
      <DialogRegistryContext value={registerDialog}>
        {children}
      </DialogRegistryContext>
    </View>
  );
}
