import { EmptyListView } from "@/components/ui/EmptyListView";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { quoteName } from "@/lib/text";
import { selectFilterChoices } from "@/store/filters/filter-selectors";
import { filtersReplaced } from "@/store/filters/filters-slice";

/** Clear filters removes the filters, or calls onClearQuery when there are none. */
export function NoMatchesView({ onClearQuery }: { onClearQuery?: () => void }) {
  const dispatch = useAppDispatch();
  const { activeChoices } = useAppSelector(selectFilterChoices);
  const filterNames = activeChoices
    .map(({ label }) => quoteName(label))
    .join(" and ");

  return (
    <EmptyListView
      icon="magnify-close"
      title="Nothing matches"
      message={
        filterNames
          ? `The list is filtered by ${filterNames}.`
          : "Check the spelling, or try fewer words."
      }
      action={{
        label: "Clear filters",
        onPress: () =>
          filterNames ? dispatch(filtersReplaced({})) : onClearQuery?.(),
      }}
    />
  );
}
