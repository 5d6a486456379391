import { useLocalSearchParams } from "expo-router";
import { CollectionDetailScreen } from "@/components/collection/CollectionDetailScreen";

export default function CollectionDetailRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CollectionDetailScreen key={id} collectionId={id} />;
}
