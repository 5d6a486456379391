import { ConfirmationDialog } from "@/components/layout/ConfirmationDialog";
import type { SaveOmission } from "@/hooks/entry/use-entry-editor";

const PROMPTS: Record<
  SaveOmission,
  { title: string; message: string; confirmLabel: string }
> = {
  "single-scores": {
    title: "Save without the single scores?",
    message:
      "A flight is scored glass by glass, so the scores, their notes and the ABV that you set before switching will be dropped.",
    confirmLabel: "Drop and save",
  },
  glasses: {
    title: "Save without the flight?",
    message:
      "This is no longer a flight, so its drinks, with their scores and notes, will be dropped.",
    confirmLabel: "Drop and save",
  },
  "bottle-link": {
    title: "Save without the new bottle link?",
    message:
      "Changing a bottle link needs Palatebook Pro. Everything else in this tasting can be saved now.",
    confirmLabel: "Save without the link",
  },
};

type SaveOmissionDialogProps = {
  omission: SaveOmission;
  onConfirm: () => void;
  onUnlock: () => void;
  onClose: () => void;
};

export function SaveOmissionDialog({
  omission,
  onUnlock,
  ...props
}: SaveOmissionDialogProps) {
  return (
    <ConfirmationDialog
      {...PROMPTS[omission]}
      dismissLabel="Keep editing"
      alternative={
        omission === "bottle-link"
          ? { label: "Unlock Pro", onPress: onUnlock }
          : undefined
      }
      {...props}
    />
  );
}
