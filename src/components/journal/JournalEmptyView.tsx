import { EmptyListView } from "@/components/ui/EmptyListView";
import { useAppSelector } from "@/hooks/use-store";
import { selectHasFilters } from "@/store/filters/filters-slice";
import { NoMatchesView } from "./NoMatchesView";

export function JournalEmptyView({ onAdd }: { onAdd: () => void }) {
  const hasFilters = useAppSelector(selectHasFilters);
  if (hasFilters) return <NoMatchesView />;
  return (
    <EmptyListView
      icon="glass-wine"
      title="No tastings yet"
      message="A name and three taps are all it takes to remember a drink."
      action={{ label: "Add your first tasting", onPress: onAdd }}
    />
  );
}
