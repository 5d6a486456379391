import { AppChip } from "@/components/ui/AppChip";
import { ScrollingRow } from "@/components/ui/ScrollingRow";
import { useBoundField } from "@/hooks/form/use-bound-field";
import { useHistoryIndex } from "@/hooks/history/use-history-index";
import type { LineField } from "@/lib/history/history-index";
import { suggestFieldValues } from "@/lib/history/value-suggestions";

/** Chips for the earlier values that match the text of the enclosing AppField. */
export function ValueSuggestions({ field }: { field: LineField }) {
  const { value, setValue } = useBoundField<string>();
  const historyIndex = useHistoryIndex();
  const suggestions = suggestFieldValues(historyIndex, field, value);
  if (suggestions.length === 0) return null;

  return (
    <ScrollingRow aria-label={`Earlier ${field}s`}>
      {suggestions.map((text) => (
        <AppChip
          key={text}
          icon="history"
          label={text}
          isSelected={text === value}
          onPress={() => setValue(text)}
        />
      ))}
    </ScrollingRow>
  );
}
