import { ScrollView, View } from "react-native";
import { ScoreBadge } from "@/components/score/ScoreBadge";
import { AppPressable } from "@/components/ui/AppPressable";
import { MutedText } from "@/components/ui/AppText";
import type { ScrollAnchors } from "@/contexts/scroll-anchors-context";
import type { EntryForm } from "@/hooks/entry/use-entry-editor";
import { useFlightItemScore } from "@/hooks/entry/use-flight-item-score";
import { useFormSelector } from "@/hooks/form/use-validated-form";
import { createStylesHook } from "@/hooks/use-theme-tokens";
import { getGlassName } from "@/lib/drink/tasting";
import { describeScore } from "@/lib/scores";
import { layout } from "@/styles/layout";
import { MIN_TOUCH_SIZE, SPACING } from "@/styles/tokens";
import { FormOverallScore } from "./FormOverallScore";

type FlightNavigatorProps = { form: EntryForm; anchors: ScrollAnchors };

function GlassButton({
  form,
  anchors,
  index,
}: FlightNavigatorProps & { index: number }) {
  const styles = useStyles();
  const score = useFlightItemScore(form, index);
  return (
    <AppPressable
      role="button"
      aria-label={`Go to ${getGlassName(index + 1)}`}
      accessibilityValue={{ text: describeScore(score) }}
      onPress={() => anchors.scrollToAnchor(`flightItems[${index}]`)}
      style={[styles.glass]}
    >
      <MutedText variant="labelSmall">{index + 1}</MutedText>
      <ScoreBadge score={score} diameter={32} />
    </AppPressable>
  );
}

/** Always in view during a flight: each glass's score as a shortcut to its card, and the overall score. */
export function FlightNavigator({ form, anchors }: FlightNavigatorProps) {
  const styles = useStyles();
  const itemCount = useFormSelector(
    form,
    ({ flightItems }) => flightItems.length,
  );
  return (
    <View style={[layout.row, styles.bar]}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.glasses}
        contentContainerStyle={styles.glassesContent}
      >
        {Array.from({ length: itemCount }, (_, index) => (
          <GlassButton
            key={index}
            form={form}
            anchors={anchors}
            index={index}
          />
        ))}
      </ScrollView>
      <MutedText aria-hidden variant="labelMedium" maxFontSizeMultiplier={1.3}>
        Overall
      </MutedText>
      <FormOverallScore form={form} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    minHeight: 58,
    paddingRight: SPACING.lg,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  glasses: { flex: 1, borderRightWidth: 1, borderColor: colors.outlineVariant },
  glassesContent: { paddingHorizontal: SPACING.sm },
  glass: {
    minWidth: MIN_TOUCH_SIZE,
    alignItems: "center",
    padding: SPACING.xs,
    paddingBottom: 6,
  },
}));
