import { AppButton } from "@/components/ui/AppButton";
import { MutedText } from "@/components/ui/AppText";
import { useServices } from "@/contexts/runtime-context";
import { AppDialog } from "./AppDialog";
import { DialogBody } from "./DialogBody";
import { DialogButtons } from "./DialogButtons";

type ConfirmationDialogProps = {
  title: string;
  message: string;
  confirmLabel: string;
  dismissLabel?: string;
  /** A third choice that destroys nothing. */
  alternative?: { label: string; onPress: () => void };
  onConfirm: () => void;
  /** Called after every choice, and when the dialog is dismissed without one. */
  onClose: () => void;
};

/** Asks before a destructive action. */
export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  dismissLabel = "Cancel",
  alternative,
  onConfirm,
  onClose,
}: ConfirmationDialogProps) {
  const { playHaptic } = useServices();

  function chooseAction(onChoose: () => void) {
    onChoose();
    onClose();
  }

  function confirmAction() {
    playHaptic("delete");
    chooseAction(onConfirm);
  }

  return (
    <AppDialog title={title} onDismiss={onClose}>
      <DialogBody>
        <MutedText>{message}</MutedText>
      </DialogBody>
      <DialogButtons>
        <AppButton onPress={onClose}>{dismissLabel}</AppButton>
        {alternative && (
          <AppButton onPress={() => chooseAction(alternative.onPress)}>
            {alternative.label}
          </AppButton>
        )}
        <AppButton isDestructive onPress={confirmAction}>
          {confirmLabel}
        </AppButton>
      </DialogButtons>
    </AppDialog>
  );
}
