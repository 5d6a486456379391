import { useLocalSearchParams } from "expo-router";
import { EntryDetailScreen } from "@/components/entry/detail/EntryDetailScreen";
import { JournalLoadingScreen } from "@/components/layout/JournalLoadingScreen";
import { useIsEntryLoading } from "@/hooks/entry/use-is-entry-loading";

export default function EntryDetailRoute() {
  const { id, glassId } = useLocalSearchParams<{
    id: string;
    glassId?: string;
  }>();
  const isLoading = useIsEntryLoading(id);
  return isLoading ? (
    <JournalLoadingScreen />
  ) : (
    <EntryDetailScreen key={glassId ?? id} entryId={id} glassId={glassId} />
  );
}
