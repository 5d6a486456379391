import { useId, useState } from "react";
import { Text, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { createStylesHook } from "@/hooks/use-theme-tokens";
import {
  findNearestScore,
  HALF_SCORES,
  MARK_ROW_HEIGHT,
  SCALE_HEIGHT,
  WHOLE_SCORES,
} from "@/lib/score-scale";
import { tapFilter } from "@/lib/tap-filter";

const TOUCH_SLOP = 8;
const MAX_TAP_DURATION_MS = 2_000;

/** The touch surface of a ScoreSlider: 21 marks in two rows, so that each is twice as wide as in one. */
export function ScoreScale({
  onChange,
}: {
  onChange: (score: number) => void;
}) {
  const styles = useStyles();
  const id = useId();
  // Not state, so that the first layout renders nothing.
  const [{ setWidth, findScore }] = useState(createScaleGeometry);

  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(TOUCH_SLOP)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onStart((touch) => tapFilter.acceptTap(id) && onChange(findScore(touch)));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-TOUCH_SLOP, TOUCH_SLOP])
    .failOffsetY([-TOUCH_SLOP, TOUCH_SLOP])
    .onUpdate(({ x }) => onChange(findScore({ x })));

  return (
    <GestureDetector
      gesture={Gesture.Race(dragGesture, tapGesture)}
      touchAction="pan-y"
    >
      <View
        aria-hidden
        collapsable={false}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.scale}
      >
        {[HALF_SCORES, WHOLE_SCORES].map((scores, rowIndex) => (
          <View key={rowIndex} style={styles.markRow}>
            {scores.map((score) => (
              <Text
                key={score}
                testID={`score-mark-${score}`}
                allowFontScaling={false}
                style={rowIndex === 0 ? styles.halfMark : styles.wholeMark}
              >
                {rowIndex === 0 ? "½" : score}
              </Text>
            ))}
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}

function createScaleGeometry() {
  let scaleWidth = 0;
  return {
    setWidth: (width: number) => void (scaleWidth = width),
    findScore: (touch: { x: number; y?: number }) =>
      findNearestScore(touch, scaleWidth),
  };
}

const MARK_STYLE = {
  width: `${100 / WHOLE_SCORES.length}%`,
  lineHeight: MARK_ROW_HEIGHT,
  textAlign: "center",
} as const;

const useStyles = createStylesHook((colors) => ({
  scale: { height: SCALE_HEIGHT, justifyContent: "space-between" },
  markRow: { flexDirection: "row", justifyContent: "center" },
  halfMark: { ...MARK_STYLE, fontSize: 14, color: colors.onSurfaceVariant },
  wholeMark: {
    ...MARK_STYLE,
    fontSize: 15,
    fontWeight: "600",
    color: colors.onSurface,
  },
}));
