import { useEffect, useRef } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { AppIconButton } from "@/components/ui/AppIconButton";
import { AppText, MutedText } from "@/components/ui/AppText";
import { useServices } from "@/contexts/runtime-context";
import {
  describeScore,
  formatScore,
  stepScore,
  type Score,
} from "@/lib/scores";
import { MIN_TOUCH_SIZE, SPACING } from "@/styles/tokens";
import { ScoreScale } from "./ScoreScale";
import { ScoreTrack } from "./ScoreTrack";

const ADJUST_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

type ScoreSliderProps = {
  label: string;
  accessibleName: string;
  score: Score;
  onChange: (score: Score) => void;
  noteName: string;
  onToggleNote: () => void;
};

export function ScoreSlider({
  label,
  accessibleName,
  score,
  onChange,
  noteName,
  onToggleNote,
}: ScoreSliderProps) {
  const { playHaptic } = useServices();
  // The handlers read the score from a ref, so that a change renders neither the scale nor the buttons.
  const scoreRef = useRef(score);
  useEffect(() => {
    scoreRef.current = score;
  }, [score]);

  function changeScore(nextScore: Score) {
    Keyboard.dismiss();
    if (nextScore === scoreRef.current) return;
    scoreRef.current = nextScore;
    playHaptic("score");
    onChange(nextScore);
  }

  function adjustScore(direction: 1 | -1) {
    changeScore(stepScore(scoreRef.current, direction));
  }

  return (
    <View>
      <View style={styles.labelRow}>
        <AppText
          aria-hidden
          variant="titleMedium"
          maxFontSizeMultiplier={1.3}
          style={styles.label}
        >
          {label}
        </AppText>
        <AppIconButton
          icon="note-edit-outline"
          label={`Add ${noteName}`}
          onPress={onToggleNote}
        />
        <View style={styles.clearArea}>
          {score !== null && (
            <AppIconButton
              icon="backspace-outline"
              label={`Clear ${accessibleName}`}
              onPress={() => changeScore(null)}
            />
          )}
        </View>
        <AppIconButton
          isRepeatable
          icon="minus-circle-outline"
          label={`Decrease ${accessibleName}`}
          onPress={() => adjustScore(-1)}
        />
        {score === null ? (
          <MutedText
            aria-hidden
            variant="labelSmall"
            maxFontSizeMultiplier={1.2}
            style={styles.unsetValue}
          >
            not scored
          </MutedText>
        ) : (
          <AppText
            aria-hidden
            variant="titleLarge"
            allowFontScaling={false}
            style={styles.value}
          >
            {formatScore(score)}
          </AppText>
        )}
        <AppIconButton
          isRepeatable
          icon="plus-circle-outline"
          label={`Increase ${accessibleName}`}
          onPress={() => adjustScore(1)}
        />
      </View>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={accessibleName}
        aria-valuetext={describeScore(score)}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          adjustScore(nativeEvent.actionName === "increment" ? 1 : -1)
        }
      >
        <ScoreTrack score={score} />
        <ScoreScale onChange={changeScore} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labelRow: { flexDirection: "row", alignItems: "center" },
  label: { minWidth: 56, paddingLeft: SPACING.sm },
  clearArea: { flexGrow: 1, minWidth: MIN_TOUCH_SIZE },
  value: { width: 46, textAlign: "center" },
  unsetValue: {
    width: 46,
    textAlign: "center",
    lineHeight: 12,
    letterSpacing: 0,
  },
});
