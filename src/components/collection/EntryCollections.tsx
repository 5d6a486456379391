import { router } from "expo-router";
import { useState } from "react";
import { AppDialog } from "@/components/layout/AppDialog";
import { DialogButtons } from "@/components/layout/DialogButtons";
import { OptionList } from "@/components/layout/OptionList";
import { AppButton } from "@/components/ui/AppButton";
import { LabeledRow } from "@/components/ui/LabeledRow";
import { SectionCard } from "@/components/ui/SectionCard";
import { useProGate } from "@/hooks/entitlement/use-pro-gate";
import { useAppSelector } from "@/hooks/use-store";
import { useWrite } from "@/hooks/use-write";
import { setMembership } from "@/store/collections/collection-thunks";
import { selectCollections } from "@/store/collections/collections-slice";
import { selectIsPro } from "@/store/entitlement/entitlement-selectors";
import { CollectionNameDialog } from "./CollectionNameDialog";

/** The collections that contain an entry, and the picker that changes them. */
export function EntryCollections({ entryId }: { entryId: string }) {
  const isPro = useAppSelector(selectIsPro);
  const collections = useAppSelector(selectCollections);
  const requireAccess = useProGate();
  const runWrite = useWrite();
  const [visibleDialog, setVisibleDialog] = useState<"picker" | "name" | null>(
    null,
  );
  const options = collections.map(({ id, name, entryIds }) => ({
    id,
    title: name,
    isChecked: entryIds.includes(entryId),
  }));
  const closeDialog = () => setVisibleDialog(null);

  async function openPicker() {
    if (await requireAccess("collections"))
      setVisibleDialog(collections.length > 0 ? "picker" : "name");
  }

  return (
    <SectionCard title="Collections" isList>
      {options
        .filter(({ isChecked }) => isChecked)
        .map(({ id, title }) => (
          <LabeledRow
            key={id}
            icon="bookmark"
            title={title}
            trailingIcon="chevron-right"
            onPress={() => router.navigate(`/collections/${id}`)}
          />
        ))}
      <LabeledRow
        icon="bookmark-plus-outline"
        title="Add to collection"
        trailingIcon={isPro ? undefined : "lock-outline"}
        onPress={openPicker}
      />
      {isPro && visibleDialog === "picker" && (
        <AppDialog title="Add to collection" onDismiss={closeDialog}>
          <OptionList
            role="checkbox"
            options={options}
            onSelect={({ id, isChecked }) =>
              runWrite(setMembership({ collectionId: id, entryId }, !isChecked))
            }
          />
          <DialogButtons>
            <AppButton onPress={() => setVisibleDialog("name")}>
              New collection
            </AppButton>
            <AppButton onPress={closeDialog}>Done</AppButton>
          </DialogButtons>
        </AppDialog>
      )}
      {visibleDialog === "name" && (
        <CollectionNameDialog entryId={entryId} onClose={closeDialog} />
      )}
    </SectionCard>
  );
}
