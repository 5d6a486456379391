import { View, type StyleProp, type ViewStyle } from "react-native";
import { createStylesHook, useThemeTokens } from "@/hooks/use-theme-tokens";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/styles/tokens";
import { AppIcon } from "./AppIcon";
import { AppPressable } from "./AppPressable";
import { AppText } from "./AppText";

type AppChipProps = {
  label: string;
  onPress: () => void;
  icon?: string;
  /** Leave undefined for a chip that is an action rather than a choice. */
  isSelected?: boolean;
  /** Makes the whole chip a "Remove <label>" button. */
  isRemovable?: boolean;
  /** Puts the icon above the label, so that five chips fit on one row. */
  isStacked?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

/** Paper's Chip has a 32 dp target and exposes no selected state on web; this one is 44 dp and does. */
export function AppChip({
  label,
  onPress,
  icon,
  isSelected,
  isRemovable,
  isStacked,
  accessibilityLabel,
  style,
}: AppChipProps) {
  const styles = useStyles();
  const { colors } = useThemeTokens();
  const isFilled = isSelected || isRemovable;
  const color = isFilled ? colors.onPrimary : colors.onSurfaceVariant;
  return (
    <AppPressable
      aria-label={isRemovable ? `Remove ${label}` : accessibilityLabel}
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={[styles.target, style]}
    >
      <View
        style={[
          styles.chip,
          isStacked && styles.stacked,
          isFilled && styles.filled,
        ]}
      >
        {icon !== undefined && (
          <AppIcon name={icon} size={isStacked ? 20 : 16} color={color} />
        )}
        <AppText
          variant={isStacked ? "labelMedium" : "labelLarge"}
          numberOfLines={1}
          style={[styles.label, { color }]}
        >
          {label}
        </AppText>
        {isRemovable && <AppIcon name="close" size={16} color={color} />}
      </View>
    </AppPressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 240,
    justifyContent: "center",
  },
  chip: {
    minHeight: 34,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.badge,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surfaceVariant,
  },
  stacked: {
    flexDirection: "column",
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: 6,
  },
  filled: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1, letterSpacing: 0 },
}));
