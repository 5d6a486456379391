import { useState } from "react";
import { useAppDispatch } from "@/hooks/use-store";
import {
  createEditorSession,
  type PrefillSource,
} from "@/store/entries/editor-session";
import { NotFoundScreen } from "../../NotFoundScreen";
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
