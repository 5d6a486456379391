import { StyleSheet, View } from "react-native";
import { AppChip } from "@/components/ui/AppChip";
import {
  CATEGORY_ICONS,
  CATEGORY_LABELS,
  type EntryCategory,
} from "@/lib/categories";
import { SPACING } from "@/styles/tokens";

type CategoryChipsProps<Category> = {
  categories: readonly Category[];
  value: Category;
  onChange: (category: Category) => void;
};

export function CategoryChips<Category extends EntryCategory>({
  categories,
  value,
  onChange,
}: CategoryChipsProps<Category>) {
  return (
    <View role="group" aria-label="Category" style={styles.row}>
      {categories.map((category) => (
        <AppChip
          key={category}
          isStacked
          label={CATEGORY_LABELS[category]}
          icon={CATEGORY_ICONS[category]}
          isSelected={category === value}
          onPress={() => onChange(category)}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs },
  chip: { flexGrow: 1 },
});
