import { useLocalSearchParams } from "expo-router";
import { BottleDetailScreen } from "@/components/bottle/BottleDetailScreen";

export default function BottleDetailRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <BottleDetailScreen key={id} bottleId={id} />;
}
