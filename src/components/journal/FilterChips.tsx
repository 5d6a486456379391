import { View } from "react-native";
import { AppChip } from "@/components/ui/AppChip";
import { ScrollingRow } from "@/components/ui/ScrollingRow";
import { useAppDispatch, useFocusedSelector } from "@/hooks/use-store";
import { createStylesHook } from "@/hooks/use-theme-tokens";
import { selectFilterChoices } from "@/store/filters/filter-selectors";
import { filterRemoved, filtersAdded } from "@/store/filters/filters-slice";
import { layout } from "@/styles/layout";
import { SPACING } from "@/styles/tokens";

/** The active filters wrap and never scroll, so that all of them are always in view. */
export function FilterChips() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { activeChoices, inactiveChoices } =
    useFocusedSelector(selectFilterChoices);
  const hasFilters = activeChoices.length > 0;

  return (
    <View
      role="group"
      aria-label="Filters"
      style={[layout.chipRow, styles.bar, hasFilters && styles.inset]}
    >
      {activeChoices.map(({ field, label, icon }) => (
        <AppChip
          key={field}
          isSelected
          icon={icon}
          trailingIcon="close"
          label={label}
          onPress={() => dispatch(filterRemoved(field))}
        />
      ))}
      <ScrollingRow
        style={styles.choices}
        contentContainerStyle={[
          styles.choicesContent,
          !hasFilters && styles.inset,
        ]}
      >
        {inactiveChoices.map(({ field, value, label, icon }) => (
          <AppChip
            key={value}
            isSelected={false}
            icon={icon}
            label={label}
            onPress={() => dispatch(filtersAdded({ [field]: value }))}
          />
        ))}
      </ScrollingRow>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    paddingVertical: SPACING.xs,
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  inset: { paddingLeft: SPACING.lg },
  choices: { flexGrow: 1, flexBasis: 88 },
  choicesContent: { paddingRight: SPACING.lg },
}));
