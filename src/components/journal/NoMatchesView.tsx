import { EmptyListView } from "@/components/ui/EmptyListView";
import { useAppDispatch } from "@/hooks/use-store";
import { filtersCleared } from "@/store/filters/filters-slice";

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
