import { StatusBar } from "expo-status-bar";
import { useEffect, type ComponentProps, type PropsWithChildren } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
import { AppIcon } from "@/components/ui/AppIcon";
import { useServices } from "@/contexts/runtime-context";
import { useAppSelector } from "@/hooks/use-store";
import { selectColorScheme } from "@/store/settings/settings-slice";
import { THEMES } from "@/styles/themes";

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>["settings"] = {
  icon: ({ name, color = "transparent", size }) => (
    <AppIcon name={name} color={color} size={size} />
  ),
};

/** Gives Paper and the status bar the theme that Settings selects. */
export function AppThemeProvider({ children }: PropsWithChildren) {
  const { applyColorScheme } = useServices();
  const setting = useAppSelector(selectColorScheme);
  const systemColorScheme = useColorScheme();
  useEffect(() => applyColorScheme(setting), [applyColorScheme, setting]);
  const colorScheme = setting === "system" ? systemColorScheme : setting;
  const theme = THEMES[colorScheme === "dark" ? "dark" : "light"];
  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      <StatusBar style={theme.dark ? "light" : "dark"} />
      {children}
    </PaperProvider>
  );
}
