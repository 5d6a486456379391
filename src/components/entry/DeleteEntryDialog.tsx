import { ConfirmationDialog } from "@/components/layout/ConfirmationDialog";
import type { Entry } from "@/lib/types";

type DeleteEntryDialogProps = {
  entry: Entry;
  onConfirm: () => void;
  onClose: () => void;
};

export function DeleteEntryDialog({ entry, ...props }: DeleteEntryDialogProps) {
  return (
    <ConfirmationDialog
      title="Delete this tasting?"
      message={`“${entry.name}” will be deleted with its scores and notes. This can’t be undone.`}
      confirmLabel="Delete"
      {...props}
    />
  );
}
