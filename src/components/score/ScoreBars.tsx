import { useWindowDimensions, View } from "react-native";
import { AppText, MutedText } from "@/components/ui/AppText";
import { createStylesHook, useThemeTokens } from "@/hooks/use-theme-tokens";
import {
  describeScore,
  formatScore,
  MAX_SCORE,
  SCORE_DIMENSIONS,
  SCORE_LABELS,
  type Scores,
} from "@/lib/scores";
import { layout } from "@/styles/layout";
import { getScoreColors } from "@/styles/score-colors";
import { RADIUS, SERIF_FONT_FAMILY } from "@/styles/tokens";

const LABEL_WIDTH = 48;
const VALUE_WIDTH = 36;

export function ScoreBars({ scores }: { scores: Scores }) {
  const styles = useStyles();
  const { colors } = useThemeTokens();
  const { fontScale } = useWindowDimensions();
  return SCORE_DIMENSIONS.map((dimension) => {
    const score = scores[dimension];
    return (
      <View
        key={dimension}
        accessible
        role="group"
        aria-label={`${SCORE_LABELS[dimension]}: ${describeScore(score)}`}
        style={layout.row}
      >
        <MutedText style={{ width: LABEL_WIDTH * fontScale }}>
          {SCORE_LABELS[dimension]}
        </MutedText>
        <View style={styles.track}>
          <View
            style={[
              styles.bar,
              {
                width: `${((score ?? 0) / MAX_SCORE) * 100}%`,
                backgroundColor: getScoreColors(colors, score).fill,
              },
            ]}
          />
        </View>
        <AppText style={[styles.value, { width: VALUE_WIDTH * fontScale }]}>
          {formatScore(score)}
        </AppText>
      </View>
    );
  });
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flex: 1,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceVariant,
  },
  bar: { height: 8, borderRadius: RADIUS.full },
  value: {
    fontFamily: SERIF_FONT_FAMILY,
    fontSize: 16,
    lineHeight: 22,
    textAlign: "right",
  },
}));
