import { useLocalSearchParams } from "expo-router";
import { CollectionDetailScreen } from "@/components/collection/CollectionDetailScreen";
import { JournalLoadingScreen } from "@/components/layout/JournalLoadingScreen";
import { useAppSelector } from "@/hooks/use-store";
import { selectIsJournalComplete } from "@/store/journal/journal-slice";

export default function CollectionDetailRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isComplete = useAppSelector(selectIsJournalComplete);
  if (!isComplete) return <JournalLoadingScreen />;
  return <CollectionDetailScreen key={id} collectionId={id} />;
}
