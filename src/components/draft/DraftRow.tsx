import { router } from "expo-router";
import { useState } from "react";
import { AppButton } from "@/components/ui/AppButton";
import { AppIconButton } from "@/components/ui/AppIconButton";
import { LabeledRow } from "@/components/ui/LabeledRow";
import { useFocusedSelector } from "@/hooks/use-store";
import { formatCalendarDate } from "@/lib/dates";
import type { EntryDraft } from "@/lib/form/entry-draft";
import { joinParts, normalizeLine, shortenName } from "@/lib/text";
import { selectDraftFailureMessage } from "@/store/drafts/drafts-slice";
import { selectEntryById } from "@/store/entries/entries-slice";
import { DiscardDraftDialog } from "./DiscardDraftDialog";

export function DraftRow({ draft }: { draft: EntryDraft }) {
  const { entryId, values, isDamaged } = draft;
  const isEdit = useFocusedSelector(
    (state) => selectEntryById(state, entryId) !== undefined,
  );
  const isUnwritten = useFocusedSelector(
    (state) => selectDraftFailureMessage(state, entryId) !== undefined,
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const title =
    shortenName(normalizeLine(values.name)) || `Unnamed ${values.category}`;

  return (
    <>
      <LabeledRow
        title={title}
        description={joinParts([
          isEdit ? "Unsaved changes" : formatCalendarDate(values.tastedOn),
          isDamaged ? "Part of it couldn’t be read" : null,
          isUnwritten ? "Not stored yet: keep the app open" : null,
        ])}
        trailingActions={
          <>
            <AppIconButton
              icon={isEdit ? "undo" : "trash-can-outline"}
              label={`${isEdit ? "Revert" : "Discard"} ${title}`}
              onPress={() => setIsConfirming(true)}
            />
            <AppButton
              aria-label={`Resume ${title}`}
              onPress={() => router.navigate(`/entries/${entryId}/edit`)}
            >
              Resume
            </AppButton>
          </>
        }
      />
      {isConfirming && (
        <DiscardDraftDialog
          entryId={entryId}
          name={title}
          isEdit={isEdit}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
