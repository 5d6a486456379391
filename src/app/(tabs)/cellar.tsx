import { BottleListScreen } from "@/components/bottle/BottleListScreen";

export default function CellarRoute() {
  return <BottleListScreen />;
}
