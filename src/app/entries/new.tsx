import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { EntryEditorScreen } from "@/components/entry/editor/EntryEditorScreen";
import { JournalLoadingScreen } from "@/components/layout/JournalLoadingScreen";
import { useServices } from "@/contexts/runtime-context";
import { useIsEntryLoading } from "@/hooks/entry/use-is-entry-loading";
import type { PrefillSource } from "@/store/entries/editor-session";

export default function NewEntryRoute() {
  const { createId } = useServices();
  const [defaultEntryId] = useState(() => createId());
  // With entryId in the URL, a browser reload reopens the same draft.
  const { entryId = defaultEntryId, ...prefillSource } = useLocalSearchParams<
    PrefillSource & { entryId?: string }
  >();
  const isLoading = useIsEntryLoading(
    prefillSource.duplicatedEntryId ?? prefillSource.tastedEntryId,
  );
  if (isLoading) return <JournalLoadingScreen />;

  return (
    <EntryEditorScreen
      key={entryId}
      entryId={entryId}
      prefillSource={prefillSource}
    />
  );
}
