import { DefaultTheme, type Theme } from "expo-router";
import { useThemeTokens } from "./use-theme-tokens";

export function useNavigationTheme(): Theme {
  const { dark, colors } = useThemeTokens();
  return {
    dark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
}
