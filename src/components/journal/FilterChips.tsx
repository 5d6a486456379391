import { ScrollView } from "react-native";
import { AppChip } from "@/components/ui/AppChip";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { createStylesHook } from "@/hooks/use-theme-tokens";
import {
  CATEGORY_ICONS,
  CATEGORY_LABELS,
  ENTRY_CATEGORIES,
} from "@/lib/categories";
import { selectCollections } from "@/store/collections/collections-slice";
import {
  categoryFilterToggled,
  collectionFilterToggled,
  selectFilters,
} from "@/store/filters/filters-slice";
import { SPACING } from "@/styles/tokens";

export function FilterChips() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const filters = useAppSelector(selectFilters);
  const collections = useAppSelector(selectCollections);
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Filters"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {ENTRY_CATEGORIES.map((category) => (
        <AppChip
          key={category}
          icon={CATEGORY_ICONS[category]}
          label={CATEGORY_LABELS[category]}
          isSelected={category === filters.category}
          onPress={() => dispatch(categoryFilterToggled(category))}
        />
      ))}
      {collections.map(({ id, name }) => (
        <AppChip
          key={id}
          icon="bookmark-outline"
          label={name}
          isSelected={id === filters.collectionId}
          onPress={() => dispatch(collectionFilterToggled(id))}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  content: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
}));
