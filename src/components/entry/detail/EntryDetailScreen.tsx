import { useState } from "react";
import { UnsavedChangesNotice } from "@/components/draft/UnsavedChangesNotice";
import { DeleteEntryDialog } from "@/components/entry/DeleteEntryDialog";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { AppIconButton } from "@/components/ui/AppIconButton";
import { useEntryNavigation } from "@/hooks/entry/use-entry-navigation";
import { useDetailRecord } from "@/hooks/use-detail-record";
import { useAppSelector, useFocusedSelector } from "@/hooks/use-store";
import { selectDraftByEntryId } from "@/store/drafts/drafts-slice";
import { selectEntryById } from "@/store/entries/entries-slice";
import { deleteEntry } from "@/store/entries/entry-thunks";
import { EntryActions } from "./EntryActions";
import { EntryPageView } from "./EntryPageView";

export function EntryDetailScreen({
  entryId,
  glassId,
}: {
  entryId: string;
  glassId?: string;
}) {
  const storedEntry = useAppSelector((state) =>
    selectEntryById(state, entryId),
  );
  const { record: entry, deleteRecord } = useDetailRecord(
    storedEntry,
    deleteEntry,
  );
  const hasDraft = useFocusedSelector(
    (state) => selectDraftByEntryId(state, entryId) !== undefined,
  );
  const { openNewEntry } = useEntryNavigation();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  if (!entry) return <NotFoundScreen subject="Tasting" />;
  return (
    <ScreenLayout
      title="Tasting"
      hasBackButton
      actions={
        <>
          <AppIconButton
            icon="trash-can-outline"
            label="Delete"
            onPress={() => setIsConfirmingDelete(true)}
          />
          <AppIconButton
            icon="content-copy"
            label="Duplicate"
            onPress={() => openNewEntry({ duplicatedEntryId: entryId })}
          />
        </>
      }
      footer={<EntryActions entry={entry} />}
    >
      {hasDraft && (
        <UnsavedChangesNotice
          entry={entry}
          message="This tasting has unsaved changes. Edit continues them."
        />
      )}
      <EntryPageView entry={entry} glassId={glassId} />
      {isConfirmingDelete && (
        <DeleteEntryDialog
          entry={entry}
          onConfirm={deleteRecord}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </ScreenLayout>
  );
}
