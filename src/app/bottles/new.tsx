import { BottleEditorScreen } from "@/components/bottle/BottleEditorScreen";

export default function NewBottleRoute() {
  return <BottleEditorScreen />;
}
