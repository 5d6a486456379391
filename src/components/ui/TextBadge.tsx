import { View } from "react-native";
import { createStylesHook, useThemeTokens } from "@/hooks/use-theme-tokens";
import { RADIUS, SPACING } from "@/styles/tokens";
import { AppIcon } from "./AppIcon";
import { AppText } from "./AppText";

type TextBadgeProps = { label: string; icon?: string; isSmall?: boolean };

export function TextBadge({ label, icon, isSmall }: TextBadgeProps) {
  const styles = useStyles();
  const { colors } = useThemeTokens();
  return (
    <View style={[styles.badge, isSmall && styles.smallBadge]}>
      {icon !== undefined && (
        <AppIcon name={icon} size={14} color={colors.onSurfaceVariant} />
      )}
      <AppText
        variant={isSmall ? "labelSmall" : "labelLarge"}
        style={styles.label}
      >
        {label}
      </AppText>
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
