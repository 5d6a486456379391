import { useLocalSearchParams } from "expo-router";
import { EntryDetailScreen } from "@/components/entry/detail/EntryDetailScreen";

export default function EntryDetailRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EntryDetailScreen key={id} entryId={id} />;
}
