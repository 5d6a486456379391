import { TextPromptDialog } from "@/components/layout/TextPromptDialog";
import { useServices } from "@/contexts/runtime-context";
import { useSnackbar } from "@/contexts/snackbar-context";
import { useAppDispatch } from "@/hooks/use-store";
import {
  deleteAllData,
  eraseResidualData,
} from "@/store/journal/journal-thunks";

const CONFIRMATION_WORD = "DELETE";

export function DeleteAllDialog({ onClose }: { onClose: () => void }) {
  const dispatch = useAppDispatch();
  const { playHaptic } = useServices();
  const { showSnackbar } = useSnackbar();

  async function submitDeletion() {
    const result = await dispatch(deleteAllData());
    if (result.ok) {
      playHaptic("delete");
      const eraseResult = await dispatch(eraseResidualData());
      showSnackbar(eraseResult.ok ? "All data deleted" : eraseResult.message);
    }
    return result;
  }

  return (
    <TextPromptDialog
      title="Delete all data?"
      message="Every tasting, draft, bottle and collection will be deleted for good. Your subscription is not affected."
      label={`Type ${CONFIRMATION_WORD} to confirm`}
      autoCapitalize="characters"
      submitLabel="Delete"
      progressLabel="Deleting"
      isDestructive
      canSubmit={(text) => text.trim() === CONFIRMATION_WORD}
      onSubmit={submitDeletion}
      onClose={onClose}
    />
  );
}
