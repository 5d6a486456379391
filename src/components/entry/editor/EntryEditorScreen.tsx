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

function EditorSessionLoader({
  entryId,
  prefillSource,
  onRevert,
}: EntryEditorScreenProps & { onRevert: () => void }) {
  const dispatch = useAppDispatch();
  const [session] = useState(() =>
    dispatch(createEditorSession(entryId, prefillSource)),
  );
  if (!prefillSource && !session.storedEntry && !session.isResumed)
    return <NotFoundScreen subject="Tasting" />;
  return <EntryEditor session={session} onRevert={onRevert} />;
}

export function EntryEditorScreen(props: EntryEditorScreenProps) {
  const [revertCount, setRevertCount] = useState(0);
  return (
    <EditorSessionLoader
      key={revertCount}
      onRevert={() => setRevertCount(revertCount + 1)}
      {...props}
    />
  );
}
