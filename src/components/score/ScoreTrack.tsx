import Slider from "@react-native-community/slider";
import { Platform, View } from "react-native";
import { createStylesHook, useThemeTokens } from "@/hooks/use-theme-tokens";
import { SCALE_HEIGHT, WHOLE_SCORES } from "@/lib/score-scale";
import { MAX_SCORE, SCORE_STEP, type Score } from "@/lib/scores";

const THUMB_DIAMETER = 20;
// From the slider's edge to the center of its thumb at 0. Android pads its SeekBar.
const THUMB_INSET = Platform.OS === "android" ? 16 : THUMB_DIAMETER / 2;
const FIRST_MARK_OFFSET = `${50 / WHOLE_SCORES.length}%` as const;

/**
 * Draws the score behind a ScoreScale. The native slider takes no touches, because it reports a
 * value for a scroll that starts on it. It has no unset state, and Android barely shows its track.
 */
export function ScoreTrack({ score }: { score: Score }) {
  const styles = useStyles();
  const { colors } = useThemeTokens();

  return (
    <View aria-hidden style={styles.container}>
      <View testID="unfilled-track" style={styles.unfilledTrack} />

      <Slider
        minimumValue={0}
        maximumValue={MAX_SCORE}
        step={SCORE_STEP}
        value={score ?? 0}
        thumbSize={THUMB_DIAMETER}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor="transparent"
        thumbTintColor={colors.primary}
        style={[styles.slider, score === null && styles.hidden]}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: FIRST_MARK_OFFSET,
    right: FIRST_MARK_OFFSET,
    justifyContent: "center",
    pointerEvents: "none",
  },
  unfilledTrack: {
    position: "absolute",
    left: 0,
    right: 0,
    top: SCALE_HEIGHT / 2 - 1,
    height: 2,
    borderRadius: 1,
    backgroundColor: colors.outline,
  },
  slider: { marginHorizontal: -THUMB_INSET },
  // Mounting it at the first tap would double that tap's time.
  hidden: { opacity: 0 },
}));
