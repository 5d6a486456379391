import { StyleSheet, View } from "react-native";
import { AppChip } from "@/components/ui/AppChip";
import { useBoundField } from "@/hooks/form/use-bound-field";
import {
  CATEGORY_ICONS,
  CATEGORY_LABELS,
  type EntryCategory,
} from "@/lib/categories";
import { layout } from "@/styles/layout";
import { SPACING } from "@/styles/tokens";

type CategoryChipsProps<Category> = {
  categories: readonly Category[];
  onChange?: (category: Category, previousCategory: Category) => void;
};

/** Bound to the enclosing AppField. */
export function CategoryChips<Category extends EntryCategory>({
  categories,
  onChange,
}: CategoryChipsProps<Category>) {
  const { value, setValue } = useBoundField<Category>();

  function selectCategory(category: Category) {
    setValue(category);
    onChange?.(category, value);
  }

  return (
    <View role="group" aria-label="Category" style={styles.row}>
      {categories.map((category) => (
        <AppChip
          key={category}
          isStacked
          label={CATEGORY_LABELS[category]}
          icon={CATEGORY_ICONS[category]}
          isSelected={category === value}
          onPress={() => selectCategory(category)}
          style={layout.grow}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs },
});
