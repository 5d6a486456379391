import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import { THEMES, type ThemeColors, type ThemeTokens } from "@/styles/themes";

export function useThemeTokens(): ThemeTokens {
  return useTheme<ThemeTokens>();
}

/** Builds a style sheet once per theme, and returns the hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(THEMES.light.colors));
  const darkStyles = StyleSheet.create(createStyles(THEMES.dark.colors));
  return function useStyles() {
    return useThemeTokens().dark ? darkStyles : lightStyles;
  };
}
