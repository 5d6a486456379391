import { CollectionListScreen } from "@/components/collection/CollectionListScreen";

export default function CollectionsRoute() {
  return <CollectionListScreen />;
}
