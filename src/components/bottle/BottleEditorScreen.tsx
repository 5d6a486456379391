import { useState } from "react";
import { navigateBack } from "@/hooks/navigate-back";
import { useEditorForm } from "@/hooks/use-editor-form";
import { useServices } from "@/hooks/use-services";
import {
  createBottleFormSchema,
  createBottleFormValues,
} from "@/lib/schemas/bottle";
import type { Bottle } from "@/lib/types";
import { saveBottle } from "@/store/bottles/bottle-thunks";
import { ConfirmationDialog } from "../ConfirmationDialog";
import { EditorLayout } from "../form/EditorLayout";
import { FormScrollView } from "../form/FormScrollView";
import { FreeTierBanner } from "../paywall/FreeTierBanner";
import { BottleInputs } from "./BottleInputs";

export function BottleEditorScreen({ bottle }: { bottle?: Bottle }) {
  const { createId } = useServices();
  const [bottleId] = useState(() => bottle?.id ?? createId());
  const [initialValues] = useState(() => createBottleFormValues(bottle));
  const { form, anchors, leaveGuard, isSaving, saveForm } = useEditorForm({
    initialValues,
    createSchema: createBottleFormSchema,
    createSaveWrite: (values) => saveBottle(bottleId, values),
  });

  return (
    <EditorLayout
      title={bottle ? "Edit bottle" : "New bottle"}
      isSaving={isSaving}
      onSave={() => saveForm(navigateBack)}
    >
      <FreeTierBanner message="Saving a bottle needs Pro" />
      <FormScrollView anchors={anchors}>
        <BottleInputs form={form} shouldFocusName={!bottle} />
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
