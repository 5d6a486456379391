import { useState } from "react";
import { BottleLinkRow } from "@/components/bottle/BottleLinkRow";
import { BottlePickerDialog } from "@/components/bottle/BottlePickerDialog";
import { AppIconButton } from "@/components/ui/AppIconButton";
import { LabeledRow } from "@/components/ui/LabeledRow";
import { SectionCard } from "@/components/ui/SectionCard";
import { useEditorSession } from "@/contexts/editor-session-context";
import { useProGate } from "@/hooks/entitlement/use-pro-gate";
import { useDrinkPick } from "@/hooks/entry/use-drink-pick";
import { useEntryForm, useEntryValues } from "@/hooks/entry/use-entry-form";
import { useAppSelector } from "@/hooks/use-store";
import { hasAnyValue } from "@/lib/form/drink-form";
import { createBottleSuggestion } from "@/lib/history/drink-suggestions";
import type { Bottle } from "@/lib/types";
import { selectBottles } from "@/store/bottles/bottles-slice";

export function BottleLinkField() {
  const form = useEntryForm();
  const { storedEntry } = useEditorSession();
  const requireAccess = useProGate();
  const { pickDrink } = useDrinkPick(null);
  const bottles = useAppSelector(selectBottles);
  const bottleId = useEntryValues((values) => values.bottleId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (bottles.length === 0) return null;
  const storedBottleId = storedEntry?.bottleId ?? null;
  const linkedBottle = bottles.find(({ id }) => id === bottleId);

  async function openPicker() {
    setIsPickerOpen(await requireAccess("bottleLink"));
  }

  async function changeLink(nextBottleId: string | null) {
    // Returning to the stored link needs no Pro.
    if (nextBottleId === storedBottleId || (await requireAccess("bottleLink")))
      form.setFieldValue("bottleId", nextBottleId);
  }

  function linkBottle(bottle: Bottle) {
    const { values } = form.state;
    const isBlank =
      values.category !== "flight" &&
      !hasAnyValue(values, ["name", "producer"]);
    if (isBlank) pickDrink(createBottleSuggestion(bottle));
    form.setFieldValue("bottleId", bottle.id);
    setIsPickerOpen(false);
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
        <BottlePickerDialog
          bottles={bottles}
          selectedId={bottleId}
          onSelect={linkBottle}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </SectionCard>
  );
}
