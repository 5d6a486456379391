import { AppChip } from "@/components/ui/AppChip";
import { AppPressable } from "@/components/ui/AppPressable";
import { AppText, MutedText } from "@/components/ui/AppText";
import { ScrollingRow } from "@/components/ui/ScrollingRow";
import { useEntryValues } from "@/hooks/entry/use-entry-form";
import { useHistoryIndex } from "@/hooks/history/use-history-index";
import { useAppSelector } from "@/hooks/use-store";
import { createStylesHook } from "@/hooks/use-theme-tokens";
import { CATEGORY_LABELS } from "@/lib/categories";
import { getDrinkValues } from "@/lib/form/pick-drink";
import {
  suggestDrinks,
  type DrinkSuggestion,
} from "@/lib/history/drink-suggestions";
import { suggestFieldValues } from "@/lib/history/value-suggestions";
import { describeScore, formatScore } from "@/lib/scores";
import { joinParts } from "@/lib/text";
import { selectBottles } from "@/store/bottles/bottles-slice";
import {
  MIN_TOUCH_SIZE,
  RADIUS,
  SERIF_FONT_FAMILY,
  SPACING,
} from "@/styles/tokens";
import { DrinkHistoryLine } from "./DrinkHistoryLine";

type DrinkSuggestionsProps = {
  glassIndex: number | null;
  /** The field that the user last typed in; null after a pick. */
  typedField: "name" | "producer" | null;
  onPickDrink: (suggestion: DrinkSuggestion) => void;
  onPickProducer: (producer: string) => void;
};

function SuggestionButton({
  suggestion,
  onPress,
}: {
  suggestion: DrinkSuggestion;
  onPress: () => void;
}) {
  const styles = useStyles();
  const { name, producer, year, category, bottleId, lastScore } = suggestion;
  const description =
    joinParts([bottleId && "In cellar", producer, year]) ||
    CATEGORY_LABELS[category ?? "flight"];

  return (
    <AppPressable
      aria-label={`${name} ${description}`}
      accessibilityHint={`Last score: ${describeScore(lastScore)}`}
      onPress={onPress}
      style={styles.suggestion}
    >
      <AppText
        variant="titleSmall"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {lastScore !== null && (
          <AppText style={styles.score}>
            {formatScore(lastScore)}
            {"  "}
          </AppText>
        )}
        {name}
      </AppText>
      <MutedText
        variant="bodySmall"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {description}
      </MutedText>
    </AppPressable>
  );
}

/** One line of matching drinks and producers, or else the drink's history. */
export function DrinkSuggestions({
  glassIndex,
  typedField,
  onPickDrink,
  onPickProducer,
}: DrinkSuggestionsProps) {
  const styles = useStyles();
  const historyIndex = useHistoryIndex();
  const bottles = useAppSelector(selectBottles);
  const name = useEntryValues((values) =>
    getDrinkValues(values, glassIndex).name.trim(),
  );
  const producer = useEntryValues((values) =>
    getDrinkValues(values, glassIndex).producer.trim(),
  );

  const isTypingProducer = typedField === "producer" && producer !== "";
  const query = isTypingProducer
    ? { name: `${name} ${producer}`, producer: "" }
    : { name, producer };
  const drinks =
    typedField && name ? suggestDrinks(historyIndex, bottles, query) : [];
  const producers = isTypingProducer
    ? suggestFieldValues(historyIndex, "producer", producer)
    : [];
  if (drinks.length + producers.length === 0)
    return (
      <DrinkHistoryLine
        isGlass={glassIndex !== null}
        name={name}
        producer={producer}
      />
    );

  return (
    <ScrollingRow
      aria-label="Tasted before"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {drinks.map((drink, index) => (
        <SuggestionButton
          key={index}
          suggestion={drink}
          onPress={() => onPickDrink(drink)}
        />
      ))}
      {producers.map((text) => (
        <AppChip
          key={`producer ${text}`}
          icon="history"
          label={text}
          onPress={() => onPickProducer(text)}
        />
      ))}
    </ScrollingRow>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { marginHorizontal: -SPACING.md },
  rowContent: { paddingHorizontal: SPACING.md },
  suggestion: {
    height: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 220,
    justifyContent: "center",
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.surfaceVariant,
  },
  score: { fontFamily: SERIF_FONT_FAMILY, color: colors.primary },
}));
