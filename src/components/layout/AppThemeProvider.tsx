import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { StatusBar } from "expo-status-bar";
import type { ComponentProps, PropsWithChildren } from "react";
import { useColorScheme, View } from "react-native";
import { PaperProvider } from "react-native-paper";
import { layout } from "@/styles/layout";
import { THEMES } from "@/styles/themes";

type GlyphName = keyof typeof MaterialCommunityIcons.glyphMap;

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>["settings"] = {
  // Icons are decorative: the control around one carries the accessible name.
  icon: ({ name, color, size }) => (
    <MaterialCommunityIcons
      aria-hidden
      name={name as GlyphName}
      color={color}
      size={size}
    />
  ),
};

/** Gives Paper and the status bar the theme of the system's color scheme. */
export function AppThemeProvider({ children }: PropsWithChildren) {
  const colorScheme = useColorScheme();
  const theme = THEMES[colorScheme === "dark" ? "dark" : "light"];
  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      <StatusBar style="auto" />
      <View
        role="main"
        style={[layout.fill, { backgroundColor: theme.colors.background }]}
      >
        {children}
      </View>
    </PaperProvider>
  );
}
