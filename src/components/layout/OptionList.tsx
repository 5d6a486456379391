import { FlatList, StyleSheet } from "react-native";
import { LabeledRow } from "@/components/ui/LabeledRow";
import { SPACING } from "@/styles/tokens";

const ICONS = {
  checkbox: { checked: "checkbox-marked", unchecked: "checkbox-blank-outline" },
  radio: { checked: "radiobox-marked", unchecked: "radiobox-blank" },
};

export type ListOption = {
  id: string;
  title: string;
  description?: string;
  isChecked: boolean;
};

export type OptionListProps<Item> = {
  role: keyof typeof ICONS;
  options: Item[];
  onSelect: (option: Item) => void;
};

/** The scrolling body of a picker dialog. */
export function OptionList<Item extends ListOption>({
  role,
  options,
  onSelect,
}: OptionListProps<Item>) {
  return (
    <FlatList
      data={options}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      renderItem={({ item }) => (
        <LabeledRow
          role={role}
          aria-checked={item.isChecked}
          icon={ICONS[role][item.isChecked ? "checked" : "unchecked"]}
          title={item.title}
          description={item.description}
          onPress={() => onSelect(item)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -SPACING.xl },
});
