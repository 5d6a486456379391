import { clsx } from "clsx";
import { Keyboard, StyleSheet, View } from "react-native";
import { AppIconButton } from "@/components/ui/AppIconButton";
import { AppText } from "@/components/ui/AppText";
import { useServices } from "@/contexts/runtime-context";
import {
  describeScore,
  formatScore,
  stepScore,
  type Score,
} from "@/lib/scores";
import { SPACING } from "@/styles/tokens";
import { ScoreTrack } from "./ScoreTrack";

const ADJUST_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

type ScoreSliderProps = {
  label: string;
  /** Distinguishes the accessible names of several sliders with one label. */
  subjectName?: string;
  score: Score;
  onChange: (score: Score) => void;
};

export function ScoreSlider({
  label,
  subjectName,
  score,
  onChange,
}: ScoreSliderProps) {
  const { playHaptic } = useServices();
  const accessibleName = clsx(label, subjectName && `of ${subjectName}`);

  function changeScore(nextScore: Score) {
    Keyboard.dismiss();
    if (nextScore === score) return;
    playHaptic("score");
    onChange(nextScore);
  }

  return (
    <View>
      <View style={styles.labelRow}>
        <AppText aria-hidden variant="titleMedium" style={styles.label}>
          {label}
        </AppText>
        {score !== null && (
          <AppIconButton
            icon="close"
            label={`Clear ${accessibleName}`}
            onPress={() => changeScore(null)}
          />
        )}
        <AppIconButton
          isRepeatable
          icon="minus-circle-outline"
          label={`Decrease ${accessibleName}`}
          onPress={() => changeScore(stepScore(score, -1))}
        />
        <AppText
          aria-hidden
          variant="titleLarge"
          maxFontSizeMultiplier={1.3}
          style={styles.value}
        >
          {formatScore(score)}
        </AppText>
        <AppIconButton
          isRepeatable
          icon="plus-circle-outline"
          label={`Increase ${accessibleName}`}
          onPress={() => changeScore(stepScore(score, 1))}
        />
      </View>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={accessibleName}
        aria-valuetext={describeScore(score)}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          changeScore(
            stepScore(score, nativeEvent.actionName === "increment" ? 1 : -1),
          )
        }
      >
        <ScoreTrack score={score} onChange={changeScore} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labelRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
  },
  label: { flexGrow: 1, paddingLeft: SPACING.xs },
  value: { minWidth: 48, textAlign: "center" },
});
