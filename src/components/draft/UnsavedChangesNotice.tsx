import { useState } from "react";
import { AppButton } from "@/components/ui/AppButton";
import { NoticeBanner } from "@/components/ui/NoticeBanner";
import type { Entry } from "@/lib/types";
import { DiscardDraftDialog } from "./DiscardDraftDialog";

type UnsavedChangesNoticeProps = {
  entry: Entry;
  message: string;
  onRevert?: () => void;
};

export function UnsavedChangesNotice({
  entry,
  message,
  onRevert,
}: UnsavedChangesNoticeProps) {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <NoticeBanner icon="pencil-outline" message={message}>
        <AppButton onPress={() => setIsConfirming(true)}>Revert</AppButton>
      </NoticeBanner>
      {isConfirming && (
        <DiscardDraftDialog
          isEdit
          entryId={entry.id}
          name={entry.name}
          onDiscard={onRevert}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
