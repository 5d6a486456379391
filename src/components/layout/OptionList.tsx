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

type OptionRowProps = Omit<ListOption, "id"> & {
  role: keyof typeof ICONS;
  onPress: () => void;
};

export function OptionRow({ role, isChecked, ...props }: OptionRowProps) {
  return (
    <LabeledRow
      role={role}
      aria-checked={isChecked}
      icon={ICONS[role][isChecked ? "checked" : "unchecked"]}
      {...props}
    />
  );
}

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
        <OptionRow
          role={role}
          isChecked={item.isChecked}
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
