import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { StyleSheet, Text, type ColorValue } from "react-native";

const CODE_POINTS: Record<string, number | string> =
  MaterialCommunityIcons.glyphMap;

type AppIconProps = { name: string; size: number; color: ColorValue };

/** A decorative glyph: the control around it carries the accessible name. LaunchGate loads the font. */
export function AppIcon({ name, size, color }: AppIconProps) {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { fontSize: size, color }]}
    >
      {String.fromCodePoint(Number(CODE_POINTS[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: {
    fontFamily: MaterialCommunityIcons.getFontFamily(),
    userSelect: "none",
  },
});
