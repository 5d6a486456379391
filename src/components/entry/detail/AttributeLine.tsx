import { View } from "react-native";
import { AppPressable } from "@/components/ui/AppPressable";
import { AppText, MutedText } from "@/components/ui/AppText";
import { FILTER_HINT, useValueFilter } from "@/hooks/filter/use-value-filter";
import { createStylesHook } from "@/hooks/use-theme-tokens";
import { formatAbv, type Drink } from "@/lib/drink/drink-fields";
import type { FilterField } from "@/lib/search/list-rows";
import { MIN_TOUCH_SIZE, SPACING } from "@/styles/tokens";

const SEPARATOR_WIDTH = 16;

type LineAttribute = { text: string | null; filterField?: FilterField };

export function listDrinkAttributes({
  producer,
  year,
  abv,
}: Drink): LineAttribute[] {
  return [
    { text: producer, filterField: "producer" },
    { text: year?.toString() ?? null },
    { text: formatAbv(abv) },
  ];
}

/** One wrapping line of the attributes that have text. One with a filterField filters the Journal. */
export function AttributeLine({ attributes }: { attributes: LineAttribute[] }) {
  const styles = useStyles();
  const openFilteredJournal = useValueFilter();
  const presentAttributes = attributes.flatMap(({ text, filterField }) =>
    text ? { text, filterField } : [],
  );
  if (presentAttributes.length === 0) return null;

  return (
    <View style={styles.clip}>
      <View style={styles.line}>
        {presentAttributes.map(({ text, filterField }, index) => (
          <View key={index} style={styles.attribute}>
            <MutedText aria-hidden style={styles.separator}>
              ·
            </MutedText>
            {filterField ? (
              <AppPressable
                accessibilityHint={FILTER_HINT}
                onPress={() => openFilteredJournal(filterField, text)}
                style={styles.link}
              >
                <AppText variant="titleSmall" style={styles.linkText}>
                  {text}
                </AppText>
              </AppPressable>
            ) : (
              <MutedText>{text}</MutedText>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  // Hides the separator at the start of each line.
  clip: { overflow: "hidden", margin: -SPACING.xs, padding: SPACING.xs },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    marginLeft: -SEPARATOR_WIDTH,
  },
  attribute: {
    minHeight: 36,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
  },
  // The touch target extends past the line, to 44 dp.
  link: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: "center",
    margin: -SPACING.xs,
    padding: SPACING.xs,
  },
  linkText: { color: colors.primary, textDecorationLine: "underline" },
  separator: { width: SEPARATOR_WIDTH, flexShrink: 0, textAlign: "center" },
}));
