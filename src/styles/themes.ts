import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
} from "react-native-paper";
import { SERIF_FONT_FAMILY } from "./tokens";

// The font file is already semibold; a heavier weight would be synthesized on top of it.
const serifFont = { fontFamily: SERIF_FONT_FAMILY, fontWeight: "400" } as const;
export const FONTS = configureFonts({
  config: {
    headlineMedium: serifFont,
    headlineSmall: serifFont,
    titleLarge: serifFont,
    bodyLarge: { letterSpacing: 0 },
    bodyMedium: { letterSpacing: 0 },
    bodySmall: { letterSpacing: 0.1 },
  },
});

const lightColors = {
  ...MD3LightTheme.colors,
  primary: "#5D1D2E",
  onPrimary: "#FFFFFF",
  primaryContainer: "#F5E6EA",
  onPrimaryContainer: "#3A0F1C",
  secondary: "#8B4557",
  onSecondary: "#FFFFFF",
  secondaryContainer: "#F8E8EC",
  onSecondaryContainer: "#5D1D2E",
  tertiary: "#4A1524",
  onTertiary: "#FFFFFF",
  tertiaryContainer: "#EADCE0",
  onTertiaryContainer: "#2D0A17",
  error: "#BA1A1A",
  onError: "#FFFFFF",
  errorContainer: "#FFDAD6",
  onErrorContainer: "#8C1515",
  background: "#FBF8F8",
  onBackground: "#1C1B1B",
  surface: "#FFFFFF",
  onSurface: "#1C1B1B",
  surfaceVariant: "#F5EEEF",
  onSurfaceVariant: "#524344",
  outline: "#8F7C7E",
  outlineVariant: "#E4D6D7",
  inverseSurface: "#352F30",
  inverseOnSurface: "#F8EEEF",
  inversePrimary: "#F0B9C6",
  backdrop: "rgba(40, 24, 28, 0.5)",
  elevation: {
    level0: "transparent",
    level1: "#FFFFFF",
    level2: "#FFFFFF",
    level3: "#FFFFFF",
    level4: "#F8F2F3",
    level5: "#F5EEEF",
  },
  placeholder: "#756567",
  highlight: "#FBE3A6",
  onHighlight: "#1C1B1B",
  scoreBands: {
    poor: "#9B3328",
    fair: "#9C4F17",
    good: "#7E6210",
    veryGood: "#4C6B24",
    outstanding: "#17604A",
  },
  onScoreBand: "#FFFFFF",
};

const darkColors: typeof lightColors = {
  ...MD3DarkTheme.colors,
  primary: "#D4899B",
  onPrimary: "#3A0F1C",
  primaryContainer: "#5D1D2E",
  onPrimaryContainer: "#F5E6EA",
  secondary: "#C4889A",
  onSecondary: "#3A0F1C",
  secondaryContainer: "#6B3347",
  onSecondaryContainer: "#F8E8EC",
  tertiary: "#E8B4C0",
  onTertiary: "#2D0A17",
  tertiaryContainer: "#4A1524",
  onTertiaryContainer: "#EADCE0",
  error: "#FFB4AB",
  onError: "#690005",
  errorContainer: "#93000A",
  onErrorContainer: "#FFDAD6",
  background: "#1C1B1B",
  onBackground: "#E6E1E1",
  surface: "#252323",
  onSurface: "#E6E1E1",
  surfaceVariant: "#352F30",
  onSurfaceVariant: "#D8C2C4",
  outline: "#A08C8E",
  outlineVariant: "#453A3B",
  inverseSurface: "#E6E1E1",
  inverseOnSurface: "#352F30",
  inversePrimary: "#5D1D2E",
  backdrop: "rgba(0, 0, 0, 0.65)",
  elevation: {
    level0: "transparent",
    level1: "#252323",
    level2: "#252323",
    level3: "#252323",
    level4: "#322C2D",
    level5: "#352F30",
  },
  placeholder: "#AD9A9C",
  highlight: "#6A5215",
  onHighlight: "#FFF4D6",
  scoreBands: {
    poor: "#EE9A8E",
    fair: "#E9A872",
    good: "#DDC06C",
    veryGood: "#AECB7F",
    outstanding: "#7FCFB0",
  },
  onScoreBand: "#1C1B1B",
};

export const THEMES = {
  light: { ...MD3LightTheme, fonts: FONTS, colors: lightColors },
  dark: { ...MD3DarkTheme, fonts: FONTS, colors: darkColors },
};

export type ThemeTokens = (typeof THEMES)["light"];
export type ThemeColors = ThemeTokens["colors"];
