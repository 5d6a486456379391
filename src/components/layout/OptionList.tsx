import { FlatList, StyleSheet } from "react-native";
import { LabeledRow } from "@/components/ui/LabeledRow";
import { SPACING } from "@/styles/tokens";

const ICONS = {
  checkbox: { checked: "checkbox-marked", unchecked: "checkbox-blank-outline" },
  radio: { checked: "radiobox-marked", unchecked: "radiobox-blank" },
};

type Option = {
  id: string;
  title: string;
  description?: string;
  isChecked: boolean;
};

type OptionListProps = {
  role: keyof typeof ICONS;
  options: Option[];
  onSelect: (option: Option) => void;
};

/** The scrolling body of a picker dialog. */
export function OptionList({ role, options, onSelect }: OptionListProps) {
  return (
    <FlatList
      data={options}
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
