import { View } from "react-native";
import { AppChip } from "@/components/ui/AppChip";
import { MutedText } from "@/components/ui/AppText";
import { FILTER_HINT, useValueFilter } from "@/hooks/filter/use-value-filter";
import type { WordField } from "@/lib/word-list";
import { layout } from "@/styles/layout";

export function WordFilterChips({
  field,
  title,
  words,
}: {
  field: WordField;
  title: string;
  words: string[];
}) {
  const openFilteredJournal = useValueFilter();
  if (words.length === 0) return null;

  return (
    <View>
      <MutedText role="heading" aria-level={3} variant="labelMedium">
        {title}
      </MutedText>
      <View style={layout.chipRow}>
        {words.map((word) => (
          <AppChip
            key={word}
            label={word}
            accessibilityHint={FILTER_HINT}
            onPress={() => openFilteredJournal(field, word)}
          />
        ))}
      </View>
    </View>
  );
}
