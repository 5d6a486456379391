import { useState } from "react";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { useAppDispatch } from "@/hooks/use-store";
import {
  createEditorSession,
  type PrefillSource,
} from "@/store/entries/editor-session";
import { EntryEditor } from "./EntryEditor";

type EntryEditorScreenProps = {
  entryId: string;
  /** Without it, entryId must identify a stored entry or a draft. */
  prefillSource?: PrefillSource;
};

export function EntryEditorScreen({
  entryId,
  prefillSource,
}: EntryEditorScreenProps) {
  const dispatch = useAppDispatch();
  const [session] = useState(() =>
    dispatch(createEditorSession(entryId, prefillSource)),
  );
  if (!prefillSource && !session.storedEntry && !session.isResumed)
    return <NotFoundScreen subject="Tasting" />;
  return <EntryEditor session={session} />;
}
