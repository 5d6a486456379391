import { View } from "react-native";
import type { EntryForm } from "@/hooks/use-entry-editor";
import { useHistoryIndex } from "@/hooks/use-history-index";
import { useFormSelector } from "@/hooks/use-validated-form";
import type { LineField } from "@/lib/history/history-index";
import { suggestFieldValues } from "@/lib/history/suggestions";
import { layout } from "@/styles/layout";
import { AppChip } from "../../AppChip";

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
  const suggestions = suggestFieldValues(useHistoryIndex(), field, query);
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
