import { useState } from "react";
import type { EntryForm } from "@/hooks/use-entry-editor";
import { useProGate } from "@/hooks/use-pro-gate";
import { useAppSelector } from "@/hooks/use-store";
import { useFormSelector } from "@/hooks/use-validated-form";
import { joinParts } from "@/lib/text";
import { selectBottles } from "@/store/bottles/bottles-slice";
import { AppButton } from "../../AppButton";
import { AppDialog } from "../../AppDialog";
import { AppIconButton } from "../../AppIconButton";
import { BottleLinkRow } from "../../bottle/BottleLinkRow";
import { DialogButtons } from "../../DialogButtons";
import { LabeledRow } from "../../LabeledRow";
import { OptionList } from "../../OptionList";
import { SectionCard } from "../../SectionCard";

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
    setIsPickerOpen(await requireAccess());
  }

  async function changeLink(nextBottleId: string | null) {
    setIsPickerOpen(false);
    // Returning to the stored link needs no Pro, so a draft begun before a lapse can be saved.
    if (nextBottleId === storedBottleId || (await requireAccess()))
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
