import { View } from "react-native";
import { AppIcon } from "@/components/ui/AppIcon";
import { AppPressable } from "@/components/ui/AppPressable";
import { AppText, MutedText } from "@/components/ui/AppText";
import type { EntryForm } from "@/hooks/entry/use-entry-editor";
import { useFormSelector } from "@/hooks/form/use-validated-form";
import { useHistoryIndex } from "@/hooks/history/use-history-index";
import { createStylesHook, useThemeTokens } from "@/hooks/use-theme-tokens";
import { CATEGORY_ICONS, CATEGORY_LABELS } from "@/lib/categories";
import {
  suggestDrinks,
  type DrinkSuggestion,
} from "@/lib/history/drink-suggestions";
import { joinParts } from "@/lib/text";
import { layout } from "@/styles/layout";
import { RADIUS, SPACING } from "@/styles/tokens";

type DrinkSuggestionsProps = {
  form: EntryForm;
  onPick: (drink: DrinkSuggestion) => void;
};

export function DrinkSuggestions({ form, onPick }: DrinkSuggestionsProps) {
  const styles = useStyles();
  const { colors } = useThemeTokens();
  const historyIndex = useHistoryIndex();
  const query = useFormSelector(form, ({ name }) => name.trim());
  const drinks =
    query === ""
      ? []
      : suggestDrinks(historyIndex, [], { name: query, producer: "" });
  if (drinks.length === 0) return null;
  return (
    <View role="group" aria-label="Tasted before" style={styles.list}>
      {drinks.map((drink, index) => (
        <AppPressable
          key={index}
          role="button"
          onPress={() => onPick(drink)}
          style={[layout.row, styles.row]}
        >
          <AppIcon
            name={CATEGORY_ICONS[drink.category ?? "wine"]}
            size={20}
            color={colors.primary}
          />
          <View style={layout.fill}>
            <AppText variant="titleSmall" numberOfLines={1}>
              {drink.name}
            </AppText>
            <MutedText variant="bodySmall" numberOfLines={1}>
              {joinParts([drink.producer, drink.year]) ||
                CATEGORY_LABELS[drink.category ?? "wine"]}
            </MutedText>
          </View>
        </AppPressable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: { borderRadius: RADIUS.badge, backgroundColor: colors.surfaceVariant },
  row: { minHeight: 48, paddingHorizontal: SPACING.md },
}));
