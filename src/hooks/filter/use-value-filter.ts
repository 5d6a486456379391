import { router } from "expo-router";
import { useAppDispatch } from "@/hooks/use-store";
import type { FilterField } from "@/lib/search/list-rows";
import { filtersReplaced } from "@/store/filters/filters-slice";

export const FILTER_HINT = "Shows every tasting with this";

/** Returns the function that shows the Journal filtered by one value and nothing else. */
export function useValueFilter() {
  const dispatch = useAppDispatch();

  return function openFilteredJournal(field: FilterField, value: string) {
    dispatch(filtersReplaced({ [field]: value }));
    router.dismissTo("/");
  };
}
