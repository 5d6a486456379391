import { View } from "react-native";
import { createStylesHook, useThemeTokens } from "@/hooks/use-theme-tokens";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/styles/tokens";
import { AppIcon } from "./AppIcon";
import { AppPressable, type AppPressableProps } from "./AppPressable";
import { MutedText } from "./AppText";

type AppChipProps = AppPressableProps & {
  label: string;
  icon?: string;
  trailingIcon?: string;
  /** Leave undefined for a chip that is an action rather than a choice. */
  isSelected?: boolean;
  /** Puts the icon above the label, so that five chips fit on one row. */
  isStacked?: boolean;
};

/** Paper's Chip has a 32 dp target and exposes no selected state on web; this one is 44 dp and does. */
export function AppChip({
  label,
  icon,
  trailingIcon,
  isSelected,
  isStacked,
  style,
  ...props
}: AppChipProps) {
  const styles = useStyles();
  const { colors } = useThemeTokens();
  const color = isSelected ? colors.onPrimary : colors.onSurfaceVariant;

  return (
    <AppPressable
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      style={[styles.target, style]}
      {...props}
    >
      <View
        style={[
          styles.shape,
          styles.content,
          isStacked && styles.stacked,
          isSelected && styles.filled,
        ]}
      >
        {icon !== undefined && (
          <AppIcon name={icon} size={isStacked ? 20 : 16} color={color} />
        )}
        <MutedText
          variant={isStacked ? "labelMedium" : "labelLarge"}
          numberOfLines={1}
          ellipsizeMode="middle"
          style={[styles.label, isSelected && styles.filledLabel]}
        >
          {label}
        </MutedText>
        {trailingIcon !== undefined && (
          <AppIcon name={trailingIcon} size={16} color={color} />
        )}
      </View>
    </AppPressable>
  );
}

type WordChipProps = { word: string; isIncluded: boolean; onPress: () => void };

/** A flavor or tag. Its width is the same in both states, so toggling it moves no other chip. */
export function WordChip({ word, isIncluded, onPress }: WordChipProps) {
  const styles = useStyles();

  return (
    <AppPressable
      aria-label={isIncluded ? `Remove ${word}` : undefined}
      onPress={onPress}
      style={styles.target}
    >
      <MutedText
        variant="labelLarge"
        numberOfLines={1}
        style={[
          styles.shape,
          styles.label,
          styles.word,
          isIncluded && styles.filled,
          isIncluded && styles.filledLabel,
        ]}
      >
        {word}
      </MutedText>
    </AppPressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 270,
    justifyContent: "center",
  },
  shape: {
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.badge,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surfaceVariant,
  },
  content: {
    minHeight: 34,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
  },
  stacked: {
    flexDirection: "column",
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: SPACING.xs,
  },
  word: { overflow: "hidden", paddingVertical: 6, textAlign: "center" },
  filled: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1, letterSpacing: 0, userSelect: "none" },
  filledLabel: { color: colors.onPrimary },
}));
