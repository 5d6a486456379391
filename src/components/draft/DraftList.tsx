import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { ConfirmationDialog } from "@/components/layout/ConfirmationDialog";
import { AppButton } from "@/components/ui/AppButton";
import { AppIconButton } from "@/components/ui/AppIconButton";
import { LabeledRow } from "@/components/ui/LabeledRow";
import { SectionCard } from "@/components/ui/SectionCard";
import { useAppSelector } from "@/hooks/use-store";
import { useWrite } from "@/hooks/use-write";
import { formatCalendarDate } from "@/lib/dates";
import type { EntryDraft } from "@/lib/form/entry-draft";
import { discardDraft } from "@/store/drafts/draft-thunks";
import { selectDrafts } from "@/store/drafts/drafts-slice";
import { layout } from "@/styles/layout";

function getDraftTitle({ values }: EntryDraft): string {
  return values.name.trim() || `Unnamed ${values.category}`;
}

export function DraftList() {
  const drafts = useAppSelector(selectDrafts);
  const runWrite = useWrite();
  const [draftToDiscard, setDraftToDiscard] = useState<EntryDraft | null>(null);
  if (drafts.length === 0) return null;
  return (
    <View style={layout.screenContent}>
      <SectionCard
        title={
          drafts.length === 1 ? "Unfinished tasting" : "Unfinished tastings"
        }
        isList
      >
        {drafts.map((draft) => (
          <LabeledRow
            key={draft.entryId}
            title={getDraftTitle(draft)}
            description={formatCalendarDate(draft.values.tastedOn)}
            trailingActions={
              <>
                <AppIconButton
                  icon="trash-can-outline"
                  label={`Discard ${getDraftTitle(draft)}`}
                  onPress={() => setDraftToDiscard(draft)}
                />
                <AppButton
                  accessibilityLabel={`Resume ${getDraftTitle(draft)}`}
                  onPress={() =>
                    router.navigate(`/entries/${draft.entryId}/edit`)
                  }
                >
                  Resume
                </AppButton>
              </>
            }
          />
        ))}
      </SectionCard>
      {draftToDiscard && (
        <ConfirmationDialog
          title="Discard this draft?"
          message={`What you haven’t saved in “${getDraftTitle(draftToDiscard)}” will be lost.`}
          confirmLabel="Discard"
          onConfirm={() => runWrite(discardDraft(draftToDiscard.entryId))}
          onClose={() => setDraftToDiscard(null)}
        />
      )}
    </View>
  );
}
