import { ConfirmationDialog } from "@/components/layout/ConfirmationDialog";
import { useRuntime } from "@/contexts/runtime-context";
import { useSnackbar } from "@/contexts/snackbar-context";
import { quoteName } from "@/lib/text";

type DiscardDraftDialogProps = {
  entryId: string;
  name: string;
  /** The draft belongs to a saved entry. */
  isEdit: boolean;
  onDiscard?: () => void;
  onClose: () => void;
};

export function DiscardDraftDialog({
  entryId,
  name,
  isEdit,
  onDiscard,
  onClose,
}: DiscardDraftDialogProps) {
  const { draftWriter } = useRuntime();
  const { showSnackbar } = useSnackbar();

  async function discardDraft() {
    await draftWriter.discardDraft(entryId);
    onDiscard?.();
    showSnackbar(`${isEdit ? "Reverted" : "Discarded"} ${quoteName(name)}`, {
      isForNextScreen: onDiscard !== undefined,
    });
  }

  return (
    <ConfirmationDialog
      title={isEdit ? "Revert to the saved tasting?" : "Discard this draft?"}
      message={`What you haven’t saved in ${quoteName(name)} will be lost.`}
      confirmLabel={isEdit ? "Revert" : "Discard"}
      onConfirm={discardDraft}
      onClose={onClose}
    />
  );
}
