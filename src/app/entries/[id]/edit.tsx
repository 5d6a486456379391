import { useLocalSearchParams } from "expo-router";
import { EntryEditorScreen } from "@/components/entry/editor/EntryEditorScreen";
import { JournalLoadingScreen } from "@/components/layout/JournalLoadingScreen";
import { useIsEntryLoading } from "@/hooks/entry/use-is-entry-loading";

export default function EditEntryRoute() {
  const { id, mode } = useLocalSearchParams<{ id: string; mode?: "naming" }>();
  const isLoading = useIsEntryLoading(id);
  return isLoading ? (
    <JournalLoadingScreen />
  ) : (
    <EntryEditorScreen
      key={id}
      entryId={id}
      startsInNamingForm={mode === "naming"}
    />
  );
}
