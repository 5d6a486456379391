import { useState } from "react";
import { BottleLinkRow } from "@/components/bottle/BottleLinkRow";
import { AppDialog } from "@/components/layout/AppDialog";
import { DialogButtons } from "@/components/layout/DialogButtons";
import { OptionList } from "@/components/layout/OptionList";
import { AppButton } from "@/components/ui/AppButton";
import { AppIconButton } from "@/components/ui/AppIconButton";
import { LabeledRow } from "@/components/ui/LabeledRow";
import { SectionCard } from "@/components/ui/SectionCard";
import { useProGate } from "@/hooks/entitlement/use-pro-gate";
import type { EntryForm } from "@/hooks/entry/use-entry-editor";
import { useFormSelector } from "@/hooks/form/use-validated-form";
import { useAppSelector } from "@/hooks/use-store";
import { joinParts } from "@/lib/text";
import { selectBottles } from "@/store/bottles/bottles-slice";

type BottleLinkFieldProps = { form: EntryForm; storedBottleId: string | null };

export function BottleLinkField({
  form,
  storedBottleId,
}: BottleLinkFieldProps) {
  const requireAccess = useProGate();
  const bottles = useAppSelector(selectBottles);
  const bottleId = useFormSelector(form, (values) => values.bottleId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const linkedBottle = bottles.find(({ id }) => id === bottleId);
  if (bottles.length === 0) return null;

  async function openPicker() {
    setIsPickerOpen(await requireAccess("bottleLink"));
  }

  async function changeLink(nextBottleId: string | null) {
    setIsPickerOpen(false);
    // Returning to the stored link needs no Pro, so a draft begun before a lapse can be saved.
    if (nextBottleId === storedBottleId || (await requireAccess("bottleLink")))
      form.setFieldValue("bottleId", nextBottleId);
  }

  return (
    <SectionCard title="Cellar" isList>
      {linkedBottle ? (
        <BottleLinkRow
          bottle={linkedBottle}
          onPress={openPicker}
          trailingActions={
            <AppIconButton
              icon="link-off"
              label="Unlink bottle"
              onPress={() => changeLink(null)}
            />
          }
        />
      ) : (
        <LabeledRow
          icon="link-variant"
          title="Link a bottle"
          onPress={openPicker}
        />
      )}
      {storedBottleId !== null && storedBottleId !== bottleId && (
        <LabeledRow
          icon="undo"
          title="Keep the original bottle"
          onPress={() => changeLink(storedBottleId)}
        />
      )}
      {isPickerOpen && (
        <AppDialog
          title="Link a bottle"
          onDismiss={() => setIsPickerOpen(false)}
        >
          <OptionList
            role="radio"
            options={bottles.map(({ id, name, producer, vintage }) => ({
              id,
              title: name,
              description: joinParts([producer, vintage]),
              isChecked: id === bottleId,
            }))}
            onSelect={({ id }) => changeLink(id)}
          />
          <DialogButtons>
            <AppButton onPress={() => setIsPickerOpen(false)}>Close</AppButton>
          </DialogButtons>
        </AppDialog>
      )}
    </SectionCard>
  );
}
