import { useFocusedSelector } from "@/hooks/use-store";
import { listRows, summarizeRows } from "@/lib/search/list-rows";
import { selectListedEntries } from "@/store/filters/filter-selectors";
import {
  selectFilterState,
  selectHasFilters,
} from "@/store/filters/filters-slice";
import { selectIsJournalComplete } from "@/store/journal/journal-slice";

/** The rows for the shared filters and order, and for terms. */
export function useListRows(terms: string[]) {
  const entries = useFocusedSelector(selectListedEntries);
  const filterState = useFocusedSelector(selectFilterState);
  const hasFilters = useFocusedSelector(selectHasFilters);
  const isComplete = useFocusedSelector(selectIsJournalComplete);
  const { values: filters, order } = filterState;
  const isNarrowed = hasFilters || terms.length > 0;
  // Only the unfiltered, newest-first list is right before the whole journal has loaded.
  const isLoading = !isComplete && (isNarrowed || order !== "newest");
  const rows = isLoading ? [] : listRows(entries, { filters, terms, order });

  return {
    rows,
    isLoading,
    filterState,
    summary: isNarrowed && rows.length > 0 ? summarizeRows(rows) : undefined,
  };
}
