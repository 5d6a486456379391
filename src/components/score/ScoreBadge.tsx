import { StyleSheet, Text, useWindowDimensions, View } from "react-native";
import { useThemeTokens } from "@/hooks/use-theme-tokens";
import { describeScore, formatScore, type Score } from "@/lib/scores";
import { getScoreColors } from "@/styles/score-colors";
import { RADIUS, SERIF_FONT_FAMILY } from "@/styles/tokens";

const MAX_FONT_SCALE = 1.5;

type ScoreBadgeProps = {
  score: Score;
  diameter?: number;
  /** The accessible name; omit it when an ancestor's label includes the score. */
  label?: string;
};

export function ScoreBadge({ score, diameter = 42, label }: ScoreBadgeProps) {
  const { fill, text } = getScoreColors(useThemeTokens().colors, score);
  // The circle and its numeral scale together, so the numeral always fits.
  const size =
    diameter * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <View
      accessible={label !== undefined}
      role={label === undefined ? undefined : "group"}
      aria-label={label}
      accessibilityValue={
        label === undefined ? undefined : { text: describeScore(score) }
      }
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: fill },
      ]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.numeral, { color: text, fontSize: size * 0.38 }]}
      >
        {formatScore(score)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.full,
  },
  numeral: { fontFamily: SERIF_FONT_FAMILY },
});
