import { useLocalSearchParams } from "expo-router";
import { BottleDetailScreen } from "@/components/bottle/BottleDetailScreen";
import { JournalLoadingScreen } from "@/components/layout/JournalLoadingScreen";
import { useAppSelector } from "@/hooks/use-store";
import { selectIsJournalComplete } from "@/store/journal/journal-slice";

export default function BottleDetailRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isComplete = useAppSelector(selectIsJournalComplete);
  if (!isComplete) return <JournalLoadingScreen />;
  return <BottleDetailScreen key={id} bottleId={id} />;
}
