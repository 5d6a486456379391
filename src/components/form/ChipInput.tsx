import { uniq } from "es-toolkit/array";
import { useState } from "react";
import { View } from "react-native";
import { AppChip, WordChip } from "@/components/ui/AppChip";
import { MutedText } from "@/components/ui/AppText";
import { TextField } from "@/components/ui/TextField";
import { useAnchorRef } from "@/contexts/scroll-anchors-context";
import { useBoundField } from "@/hooks/form/use-bound-field";
import { suggestWords } from "@/lib/history/value-suggestions";
import { groupByFamily } from "@/lib/history/word-families";
import {
  commitPendingWords,
  countWordSeparators,
  type WordField,
  type WordListValue,
} from "@/lib/word-list";
import { layout } from "@/styles/layout";

const LEADING_WORD_COUNT = 10;
const MAX_MATCH_COUNT = 8;

const INPUT_LABELS: Record<WordField, string> = {
  flavors: "Add flavor",
  tags: "Add tag",
};

/** A word list bound to the enclosing AppField. A chip toggles without moving. */
export function ChipInput({
  field,
  candidates,
}: {
  field: WordField;
  candidates: string[];
}) {
  const { path, value, setValue } = useBoundField<WordListValue>();
  const anchorRef = useAnchorRef(path);
  const [isExpanded, setIsExpanded] = useState(false);
  const { words, pendingText } = value;
  // A deselected word stays in this list, so that its chip keeps its position.
  const [usedWords, setUsedWords] = useState(words);
  const leadingWords = candidates.slice(0, LEADING_WORD_COUNT);
  const families = isExpanded
    ? groupByFamily(field, candidates.slice(LEADING_WORD_COUNT))
    : [];
  const shownWords = [
    ...leadingWords,
    ...families.flatMap((family) => family.words),
  ];
  const otherWords = usedWords.filter((word) => !shownWords.includes(word));
  const matches = pendingText.trim()
    ? suggestWords(candidates, value).slice(0, MAX_MATCH_COUNT)
    : [];

  function commitWords(nextValue: WordListValue) {
    const committedValue = commitPendingWords(nextValue, field).value;
    setValue(committedValue);
    setUsedWords(uniq([...usedWords, ...committedValue.words]));
  }

  function handleChangeText(text: string) {
    const hasNewSeparator =
      countWordSeparators(text) > countWordSeparators(pendingText);
    (hasNewSeparator ? commitWords : setValue)({ words, pendingText: text });
  }

  function renderChip(word: string) {
    const isIncluded = words.includes(word);
    return (
      <WordChip
        key={word}
        word={word}
        isIncluded={isIncluded}
        onPress={() =>
          isIncluded
            ? setValue({
                words: words.filter((other) => other !== word),
                pendingText,
              })
            : commitWords({
                words: [...words, word],
                pendingText: matches.includes(word) ? "" : pendingText,
              })
        }
      />
    );
  }

  return (
    <>
      <View
        role="group"
        aria-label={`Suggested ${field}`}
        style={layout.chipRow}
      >
        {leadingWords.map(renderChip)}
        <AppChip
          label={isExpanded ? "Fewer" : "More"}
          icon={isExpanded ? "chevron-up" : "chevron-down"}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
      {families.map((family) => (
        <View key={family.name} role="group" aria-label={family.name}>
          <MutedText role="heading" aria-level={3} variant="labelMedium">
            {family.name}
          </MutedText>
          <View style={layout.chipRow}>{family.words.map(renderChip)}</View>
        </View>
      ))}
      <TextField
        containerRef={anchorRef}
        label={INPUT_LABELS[field]}
        autoCapitalize="none"
        returnKeyType="done"
        submitBehavior="submit"
        value={pendingText}
        error={commitPendingWords(value, field).error}
        onChangeText={handleChangeText}
        onSubmitEditing={() => commitWords(value)}
      />
      {matches.length + otherWords.length > 0 && (
        <View style={layout.chipRow}>
          {uniq([...matches, ...otherWords]).map(renderChip)}
        </View>
      )}
    </>
  );
}
