import { StatusBar } from "expo-status-bar";
import type { ComponentProps, PropsWithChildren } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
import { AppIcon } from "@/components/ui/AppIcon";
import { THEMES } from "@/styles/themes";

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>["settings"] = {
  icon: ({ name, color = "transparent", size }) => (
    <AppIcon name={name} color={color} size={size} />
  ),
};

/** Gives Paper and the status bar the theme of the system's color scheme. */
export function AppThemeProvider({ children }: PropsWithChildren) {
  const colorScheme = useColorScheme();
  const theme = THEMES[colorScheme === "dark" ? "dark" : "light"];
  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      <StatusBar style="auto" />
      {children}
    </PaperProvider>
  );
}
