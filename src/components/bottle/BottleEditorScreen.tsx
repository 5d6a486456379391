import { useState } from "react";
import { EditorLayout } from "@/components/form/EditorLayout";
import { FormScrollView } from "@/components/form/FormScrollView";
import { ConfirmationDialog } from "@/components/layout/ConfirmationDialog";
import { FreeTierBanner } from "@/components/paywall/FreeTierBanner";
import { useServices } from "@/contexts/runtime-context";
import { useEditorForm } from "@/hooks/form/use-editor-form";
import { navigateBack } from "@/hooks/navigate-back";
import {
  createBottleFormSchema,
  createBottleFormValues,
} from "@/lib/schemas/bottle";
import type { Bottle } from "@/lib/types";
import { saveBottle } from "@/store/bottles/bottle-thunks";
import { BottleInputs } from "./BottleInputs";

export function BottleEditorScreen({ bottle }: { bottle?: Bottle }) {
  const { createId } = useServices();
  const [bottleId] = useState(() => bottle?.id ?? createId());
  const [defaultValues] = useState(() => createBottleFormValues(bottle));
  const { form, anchors, leaveGuard, isSaving, submitForm, saveAndLeave } =
    useEditorForm({ defaultValues, createSchema: createBottleFormSchema });

  return (
    <EditorLayout
      title={bottle ? "Edit bottle" : "New bottle"}
      isSaving={isSaving}
      onSave={() =>
        submitForm((values) =>
          saveAndLeave(saveBottle(bottleId, values), navigateBack),
        )
      }
    >
      <FreeTierBanner reason="cellar" message="Saving a bottle needs Pro" />
      <FormScrollView anchors={anchors}>
        <form.AppForm>
          <BottleInputs shouldFocusName={!bottle} />
        </form.AppForm>
      </FormScrollView>
      {leaveGuard.isBlocked && (
        <ConfirmationDialog
          title="Leave without saving?"
          message="Your changes to this bottle will be lost."
          dismissLabel="Keep editing"
          confirmLabel="Discard"
          onConfirm={leaveGuard.confirmLeave}
          onClose={leaveGuard.cancelLeave}
        />
      )}
    </EditorLayout>
  );
}
