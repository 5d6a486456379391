import { AppPressable } from "@/components/ui/AppPressable";
import { AppText, MutedText } from "@/components/ui/AppText";
import { useEntryForm, useEntryValues } from "@/hooks/entry/use-entry-form";
import { useHasError } from "@/hooks/form/use-bound-field";
import { createStylesHook } from "@/hooks/use-theme-tokens";
import { getGlassName } from "@/lib/drink/tasting";
import { getDrinkValues } from "@/lib/form/pick-drink";
import { computeOverallScore, describeScore, formatScore } from "@/lib/scores";
import { MIN_TOUCH_SIZE, RADIUS, SERIF_FONT_FAMILY } from "@/styles/tokens";

export const GLASS_BUTTON_WIDTH = MIN_TOUCH_SIZE;

type GlassButtonProps = {
  index: number;
  position: number;
  isSelected: boolean;
  onPress: () => void;
};

export function GlassButton({
  index,
  position,
  isSelected,
  onPress,
}: GlassButtonProps) {
  const styles = useStyles();
  const form = useEntryForm();
  const score = useEntryValues((values) =>
    computeOverallScore(getDrinkValues(values, index)),
  );
  const hasError = useHasError(form, [`flightItems[${index}]`]);

  return (
    <AppPressable
      aria-label={`Go to ${getGlassName(position)}`}
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      accessibilityValue={{
        text: hasError ? "Has an error" : describeScore(score),
      }}
      onPress={onPress}
      style={[
        styles.button,
        isSelected && styles.selected,
        hasError && styles.invalid,
      ]}
    >
      <AppText
        variant="titleMedium"
        allowFontScaling={false}
        style={isSelected && styles.selectedText}
      >
        {position}
      </AppText>
      <MutedText
        variant="bodySmall"
        allowFontScaling={false}
        style={[styles.score, isSelected && styles.selectedText]}
      >
        {hasError ? "!" : formatScore(score)}
      </MutedText>
    </AppPressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: GLASS_BUTTON_WIDTH,
    height: 48,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.badge,
  },
  selected: { backgroundColor: colors.primary },
  invalid: { borderWidth: 2, borderColor: colors.error },
  score: { fontFamily: SERIF_FONT_FAMILY },
  selectedText: { color: colors.onPrimary },
}));
