import Slider from "@react-native-community/slider";
import { useId, useState } from "react";
import { Platform, Text, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { createStylesHook, useThemeTokens } from "@/hooks/use-theme-tokens";
import { MAX_SCORE, SCORE_STEP, type Score } from "@/lib/scores";
import { tapFilter } from "@/lib/tap-filter";
import { MIN_TOUCH_SIZE } from "@/styles/tokens";

// The native slider has no unset state, so it moves over indices: 0 is unset and 1 is a score of 0.
function toIndex(score: Score): number {
  return score === null ? 0 : score / SCORE_STEP + 1;
}

function toScore(index: number): Score {
  return index === 0 ? null : (index - 1) * SCORE_STEP;
}

const MAX_INDEX = toIndex(MAX_SCORE);
const WHOLE_SCORES = Array.from({ length: MAX_SCORE + 1 }, (_, score) => score);
const LABEL_WIDTH = 20;
const SCALE_HEIGHT = 18;
// The distance from the slider's edge to the center of its thumb at the first index.
const TRACK_INSET = Platform.select({ web: 10, default: 16 });
const TOUCH_SLOP = 8;
const MAX_TAP_DURATION_MS = 2_000;

type ScoreTrackProps = { score: Score; onChange: (score: Score) => void };

/**
 * The touch surface of a ScoreSlider, with a numbered scale to aim a single tap at.
 *
 * The native slider only draws. Its own touch area is less than 44 dp high whatever its
 * style, and it reports a value for a vertical scroll that starts on it.
 */
export function ScoreTrack({ score, onChange }: ScoreTrackProps) {
  const styles = useStyles();
  const { colors } = useThemeTokens();
  const id = useId();
  const [width, setWidth] = useState(0);

  function handleTouch({ x }: { x: number }) {
    const fraction = (x - TRACK_INSET) / (width - 2 * TRACK_INSET);
    onChange(
      toScore(Math.round(Math.min(1, Math.max(0, fraction)) * MAX_INDEX)),
    );
  }

  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(TOUCH_SLOP)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onStart((event) => tapFilter.acceptTap(id) && handleTouch(event));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-TOUCH_SLOP, TOUCH_SLOP])
    .failOffsetY([-TOUCH_SLOP, TOUCH_SLOP])
    .onStart(handleTouch)
    .onUpdate(handleTouch);

  return (
    <GestureDetector
      gesture={Gesture.Race(dragGesture, tapGesture)}
      touchAction="pan-y"
    >
      <View
        aria-hidden
        collapsable={false}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.track}
      >
        <View style={styles.scale}>
          {WHOLE_SCORES.map((wholeScore) => (
            <Text
              key={wholeScore}
              allowFontScaling={false}
              style={[
                styles.scaleLabel,
                { left: `${(toIndex(wholeScore) / MAX_INDEX) * 100}%` },
              ]}
            >
              {wholeScore}
            </Text>
          ))}
        </View>
        <Slider
          minimumValue={0}
          maximumValue={MAX_INDEX}
          step={1}
          value={toIndex(score)}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outlineVariant}
          thumbTintColor={score === null ? colors.outline : colors.primary}
        />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    height: MIN_TOUCH_SIZE,
    justifyContent: "center",
    paddingBottom: SCALE_HEIGHT,
    pointerEvents: "box-only",
  },
  scale: {
    position: "absolute",
    left: TRACK_INSET,
    right: TRACK_INSET,
    bottom: 0,
    height: SCALE_HEIGHT,
  },
  scaleLabel: {
    position: "absolute",
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    textAlign: "center",
    fontSize: 11,
    lineHeight: 13,
    userSelect: "none",
    color: colors.onSurfaceVariant,
  },
}));
