import { useLocalSearchParams } from "expo-router";
import { EntryEditorScreen } from "@/components/entry/editor/EntryEditorScreen";

export default function EditEntryRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EntryEditorScreen key={id} entryId={id} />;
}
