import { View } from "react-native";
import { AppChip } from "@/components/ui/AppChip";
import type { EntryForm } from "@/hooks/entry/use-entry-editor";
import { useFormSelector } from "@/hooks/form/use-validated-form";
import { useHistoryIndex } from "@/hooks/history/use-history-index";
import type { LineField } from "@/lib/history/history-index";
import { suggestFieldValues } from "@/lib/history/value-suggestions";
import { layout } from "@/styles/layout";

type ValueSuggestionsProps = {
  form: EntryForm;
  field: LineField;
  onPick?: () => void;
};

/** Chips for the earlier values of field that match what is typed in it. */
export function ValueSuggestions({
  form,
  field,
  onPick,
}: ValueSuggestionsProps) {
  const query = useFormSelector(form, (values) => values[field]);
  const historyIndex = useHistoryIndex();
  const suggestions = suggestFieldValues(historyIndex, field, query);
  if (suggestions.length === 0) return null;

  function pickValue(value: string) {
    form.setFieldValue(field, value);
    onPick?.();
  }

  return (
    <View style={layout.chipRow}>
      {suggestions.map((value) => (
        <AppChip
          key={value}
          icon="history"
          label={value}
          onPress={() => pickValue(value)}
        />
      ))}
    </View>
  );
}
