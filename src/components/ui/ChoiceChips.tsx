import { View } from "react-native";
import { layout } from "@/styles/layout";
import { AppChip } from "./AppChip";
import { MutedText } from "./AppText";

type ChoiceChipsProps<Value> = {
  label: string;
  choices: { value: Value; label: string; accessibleName?: string }[];
  selectedValue: Value | null | undefined;
  onSelect: (value: Value) => void;
};

/** A labeled group of chips, of which at most one is selected. */
export function ChoiceChips<Value>({
  label,
  choices,
  selectedValue,
  onSelect,
}: ChoiceChipsProps<Value>) {
  return (
    <View role="group" aria-label={label}>
      <MutedText variant="bodySmall">{label}</MutedText>
      <View style={layout.chipRow}>
        {choices.map((choice) => (
          <AppChip
            key={choice.label}
            label={choice.label}
            aria-label={choice.accessibleName}
            isSelected={choice.value === selectedValue}
            onPress={() => onSelect(choice.value)}
          />
        ))}
      </View>
    </View>
  );
}

/** The choices for values, or for every key of labels. */
export function listChoices<Value extends string>(
  labels: Record<Value, string>,
  values: readonly Value[] = Object.keys(labels) as Value[],
) {
  return values.map((value) => ({ value, label: labels[value] }));
}
