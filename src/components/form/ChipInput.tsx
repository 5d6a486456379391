import { useState } from "react";
import { View } from "react-native";
import { AppChip } from "@/components/ui/AppChip";
import { TextField } from "@/components/ui/TextField";
import { suggestWords } from "@/lib/history/value-suggestions";
import {
  commitPendingWords,
  countWordSeparators,
  type WordField,
  type WordListValue,
} from "@/lib/word-list";
import { layout } from "@/styles/layout";

const COLLAPSED_SUGGESTION_COUNT = 10;
const INPUT_LABELS: Record<WordField, string> = {
  flavors: "Add flavor",
  tags: "Add tag",
};

type ChipInputProps = {
  field: WordField;
  value: WordListValue;
  candidates: string[];
  onChange: (value: WordListValue) => void;
};

export function ChipInput({
  field,
  value,
  candidates,
  onChange,
}: ChipInputProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { words, pendingText } = value;
  const suggestions = suggestWords(candidates, value);

  function commitText(text: string) {
    onChange(commitPendingWords({ words, pendingText: text }, field).value);
  }

  function handleChangeText(text: string) {
    if (countWordSeparators(text) > countWordSeparators(pendingText))
      commitText(text);
    else onChange({ words, pendingText: text });
  }

  return (
    <>
      {words.length > 0 && (
        <View style={layout.chipRow}>
          {words.map((word) => (
            <AppChip
              key={word}
              label={word}
              isRemovable
              onPress={() =>
                onChange({
                  words: words.filter((other) => other !== word),
                  pendingText,
                })
              }
            />
          ))}
        </View>
      )}
      <TextField
        label={INPUT_LABELS[field]}
        autoCapitalize="none"
        returnKeyType="done"
        submitBehavior="submit"
        value={pendingText}
        error={commitPendingWords(value, field).error}
        onChangeText={handleChangeText}
        onSubmitEditing={() => commitText(pendingText)}
      />
      {suggestions.length > 0 && (
        <View
          role="group"
          aria-label={`Suggested ${field}`}
          style={layout.chipRow}
        >
          {suggestions
            .slice(0, isExpanded ? undefined : COLLAPSED_SUGGESTION_COUNT)
            .map((word) => (
              <AppChip
                key={word}
                label={word}
                onPress={() => commitText(word)}
              />
            ))}
          {suggestions.length > COLLAPSED_SUGGESTION_COUNT && (
            <AppChip
              label={isExpanded ? "Fewer" : "More"}
              icon={isExpanded ? "chevron-up" : "chevron-down"}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
        </View>
      )}
    </>
  );
}
