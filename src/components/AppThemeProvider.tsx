import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { DefaultTheme, ThemeProvider } from "expo-router";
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

/** Gives Paper, the navigator and the status bar the theme of the system's color scheme. */
export function AppThemeProvider({ children }: PropsWithChildren) {
  const theme = THEMES[useColorScheme() === "dark" ? "dark" : "light"];
  const { primary, background, surface, onSurface, outlineVariant, error } =
    theme.colors;
  const navigationTheme = {
    dark: theme.dark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary,
      background,
      card: surface,
      text: onSurface,
      border: outlineVariant,
      notification: error,
    },
  };
  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      <ThemeProvider value={navigationTheme}>
        <StatusBar style="auto" />
        <View
          role="main"
          style={[layout.fill, { backgroundColor: background }]}
        >
          {children}
        </View>
      </ThemeProvider>
    </PaperProvider>
  );
}
