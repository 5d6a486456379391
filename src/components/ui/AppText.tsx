import { StyleSheet, Text, type TextProps } from "react-native";
import { createStylesHook } from "@/hooks/use-theme-tokens";
import { FONTS } from "@/styles/themes";

type AppTextProps = TextProps & { variant?: `${keyof typeof FONTS}` };

const variantStyles = StyleSheet.create(FONTS);

/** Paper's type scale from a static style sheet; Paper's Text builds its style on every render. */
export function AppText({
  variant = "bodyMedium",
  style,
  ...props
}: AppTextProps) {
  const styles = useStyles();
  return (
    <Text style={[variantStyles[variant], styles.normal, style]} {...props} />
  );
}

export function MutedText({
  variant = "bodyMedium",
  style,
  ...props
}: AppTextProps) {
  const styles = useStyles();
  return (
    <Text style={[variantStyles[variant], styles.muted, style]} {...props} />
  );
}

const useStyles = createStylesHook((colors) => ({
  normal: { color: colors.onSurface },
  muted: { color: colors.onSurfaceVariant },
}));
