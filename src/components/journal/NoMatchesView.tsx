import { useAppDispatch } from "@/hooks/use-store";
import { filtersCleared } from "@/store/filters-slice";
import { EmptyListView } from "../EmptyListView";

type NoMatchesViewProps = { message: string; onClear?: () => void };

export function NoMatchesView({ message, onClear }: NoMatchesViewProps) {
  const dispatch = useAppDispatch();

  function clearFilters() {
    dispatch(filtersCleared());
    onClear?.();
  }

  return (
    <EmptyListView
      icon="magnify-close"
      title="Nothing matches"
      message={message}
      action={{ label: "Clear filters", onPress: clearFilters }}
    />
  );
}
