import { View } from "react-native";
import { Icon, Text } from "react-native-paper";
import { createStylesHook, useThemeTokens } from "@/hooks/use-theme-tokens";
import { RADIUS, SPACING } from "@/styles/tokens";

type TextBadgeProps = { label: string; icon?: string; isSmall?: boolean };

export function TextBadge({ label, icon, isSmall }: TextBadgeProps) {
  const styles = useStyles();
  const { colors } = useThemeTokens();
  return (
    <View style={[styles.badge, isSmall && styles.smallBadge]}>
      {icon !== undefined && (
        <Icon source={icon} size={14} color={colors.onSurfaceVariant} />
      )}
      <Text
        variant={isSmall ? "labelSmall" : "labelLarge"}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.surfaceVariant,
  },
  smallBadge: { paddingVertical: 2 },
  label: { flexShrink: 1, color: colors.onSurfaceVariant },
}));
