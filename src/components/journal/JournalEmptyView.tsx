import { AppButton } from "@/components/ui/AppButton";
import { EmptyListView } from "@/components/ui/EmptyListView";
import { useFilePicker } from "@/hooks/import/use-file-picker";
import { useAppSelector } from "@/hooks/use-store";
import { selectHasFilters } from "@/store/filters/filters-slice";
import { NoMatchesView } from "./NoMatchesView";

export function JournalEmptyView({ onAdd }: { onAdd: () => void }) {
  const hasFilters = useAppSelector(selectHasFilters);
  const chooseFiles = useFilePicker();
  if (hasFilters) return <NoMatchesView />;
  return (
    <EmptyListView
      icon="glass-wine"
      title="No tastings yet"
      message="A name and three taps are all it takes to remember a drink."
      action={{ label: "Add your first tasting", onPress: onAdd }}
    >
      <AppButton icon="tray-arrow-down" onPress={chooseFiles}>
        Import CSV
      </AppButton>
    </EmptyListView>
  );
}
