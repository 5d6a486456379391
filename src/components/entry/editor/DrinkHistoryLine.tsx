import { View } from "react-native";
import { AppIcon } from "@/components/ui/AppIcon";
import { AppText } from "@/components/ui/AppText";
import { useEditorSession } from "@/contexts/editor-session-context";
import { useEntryValues } from "@/hooks/entry/use-entry-form";
import { useCompleteHistoryIndex } from "@/hooks/history/use-history-index";
import { useThemeTokens } from "@/hooks/use-theme-tokens";
import { getDrinkCategory } from "@/lib/categories";
import type { Tasting } from "@/lib/drink/tasting";
import { findLastScore } from "@/lib/history/drink-suggestions";
import { findDrinkTastings } from "@/lib/history/drink-tastings";
import { formatScore } from "@/lib/scores";
import { formatCount, joinParts } from "@/lib/text";
import { layout } from "@/styles/layout";

type DrinkHistoryLineProps = {
  isGlass: boolean;
  name: string;
  producer: string;
};

function describeHistory(tastings: Tasting[]): string {
  if (tastings.length === 0) return "No other tasting of this drink";
  const lastScore = findLastScore(tastings);
  return joinParts([
    formatCount(tastings.length, "other tasting"),
    lastScore === null ? null : `latest ${formatScore(lastScore)}`,
  ]);
}

export function DrinkHistoryLine({
  isGlass,
  name,
  producer,
}: DrinkHistoryLineProps) {
  const { colors } = useThemeTokens();
  const { entryId } = useEditorSession();
  const historyIndex = useCompleteHistoryIndex();
  const category = useEntryValues(getDrinkCategory);
  const isLinked = useEntryValues(
    ({ bottleId }) => bottleId !== null && !isGlass,
  );

  let text = isGlass
    ? "Tasting blind? Score now and name it later"
    : "Drinks you’ve had appear here as you type";
  if (name !== "" && historyIndex) {
    const tastings = findDrinkTastings(historyIndex, {
      name,
      producer,
      category,
    }).filter(({ entry }) => entry.id !== entryId);
    text = joinParts([
      isLinked ? "From your cellar" : null,
      describeHistory(tastings),
    ]);
  }

  return (
    <View style={layout.row}>
      <AppIcon name="history" size={18} color={colors.placeholder} />
      <AppText
        variant="bodySmall"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={[layout.fill, { color: colors.placeholder }]}
      >
        {text}
      </AppText>
    </View>
  );
}
