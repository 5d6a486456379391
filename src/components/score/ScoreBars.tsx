import { useWindowDimensions, View } from "react-native";
import { AppText, MutedText } from "@/components/ui/AppText";
import { createStylesHook } from "@/hooks/use-theme-tokens";
import type { Drink } from "@/lib/drink/drink-fields";
import {
  describeScore,
  formatScore,
  MAX_SCORE,
  SCORE_DIMENSIONS,
  SCORE_LABELS,
} from "@/lib/scores";
import { layout } from "@/styles/layout";
import { RADIUS, SERIF_FONT_FAMILY, SPACING } from "@/styles/tokens";

const LABEL_WIDTH = 48;
const VALUE_WIDTH = 36;

/** The three scores, each with its note under its bar. */
export function ScoreBars({ drink }: { drink: Drink }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.list}>
      {SCORE_DIMENSIONS.map((dimension) => {
        const score = drink[dimension];
        const note = drink[`${dimension}Note`];
        return (
          <View key={dimension}>
            <View
              accessible
              role="group"
              aria-label={`${SCORE_LABELS[dimension]}: ${describeScore(score)}`}
              style={layout.row}
            >
              <MutedText
                variant="titleSmall"
                style={{ width: LABEL_WIDTH * fontScale }}
              >
                {SCORE_LABELS[dimension]}
              </MutedText>
              <View style={styles.track}>
                <View
                  style={[
                    styles.bar,
                    { width: `${((score ?? 0) / MAX_SCORE) * 100}%` },
                  ]}
                />
              </View>
              <AppText
                style={[styles.value, { width: VALUE_WIDTH * fontScale }]}
              >
                {formatScore(score)}
              </AppText>
            </View>
            {note !== "" && (
              <AppText selectable style={styles.note}>
                {note}
              </AppText>
            )}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flex: 1,
    borderRadius: RADIUS.full,
    backgroundColor: colors.outlineVariant,
  },
  list: { gap: SPACING.md },
  note: { marginLeft: LABEL_WIDTH + SPACING.sm, marginTop: 2 },
  bar: {
    height: 8,
    borderRadius: RADIUS.full,
    backgroundColor: colors.primary,
  },
  value: {
    fontFamily: SERIF_FONT_FAMILY,
    fontSize: 16,
    lineHeight: 22,
    textAlign: "right",
  },
}));
