import { useState } from "react";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { EditorSessionContext } from "@/contexts/editor-session-context";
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
  startsInNamingForm?: boolean;
};

function EditorSessionLoader({
  entryId,
  prefillSource,
  ...editorProps
}: EntryEditorScreenProps & { onRevert: () => void }) {
  const dispatch = useAppDispatch();
  const [session] = useState(() =>
    dispatch(createEditorSession(entryId, prefillSource)),
  );
  if (!prefillSource && !session.storedEntry && !session.isResumed)
    return <NotFoundScreen subject="Tasting" />;
  return (
    <EditorSessionContext value={session}>
      <EntryEditor {...editorProps} />
    </EditorSessionContext>
  );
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
