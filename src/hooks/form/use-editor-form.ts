import type { StandardSchemaV1 } from "@tanstack/react-form";
import isEqual from "fast-deep-equal";
import { useState } from "react";
import { useServices } from "@/contexts/runtime-context";
import { useScrollAnchors } from "@/contexts/scroll-anchors-context";
import { useExclusiveTask } from "@/hooks/use-exclusive-task";
import { useWrite } from "@/hooks/use-write";
import type { WriteThunk } from "@/store/write-path";
import { useLeaveGuard } from "./use-leave-guard";
import {
  findFirstInvalidPath,
  useFormSelector,
  useValidatedForm,
} from "./use-validated-form";

type EditorFormOptions<Values> = {
  initialValues: Values;
  /** True when initialValues are themselves unsaved, as in a resumed draft. */
  isInitiallyUnsaved?: boolean;
  createSchema: (currentTime: Date) => StandardSchemaV1<Values, unknown>;
  createSaveWrite: (values: Values) => WriteThunk;
};

/** What the entry and bottle editors share: validation, saving once, and the leave guard. */
export function useEditorForm<Values>({
  initialValues,
  isInitiallyUnsaved = false,
  createSchema,
  createSaveWrite,
}: EditorFormOptions<Values>) {
  const { getCurrentTime, playHaptic } = useServices();
  const [schema] = useState(() => createSchema(getCurrentTime()));
  const form = useValidatedForm(initialValues, schema);
  const anchors = useScrollAnchors();
  const isChanged = useFormSelector(
    form,
    (values) => !isEqual(values, initialValues),
  );
  const leaveGuard = useLeaveGuard(isInitiallyUnsaved || isChanged);
  const runWrite = useWrite();
  const { isRunning, runTask } = useExclusiveTask();

  /** Shows every error and scrolls to the first. Resolves with whether the form is valid. */
  async function validateForm() {
    const invalidPath = await findFirstInvalidPath(form);
    if (invalidPath !== undefined) anchors.scrollToAnchor(invalidPath);
    return invalidPath === undefined;
  }

  function saveForm(navigateAfterSave: () => void) {
    return runTask(async () => {
      const isSaved =
        (await validateForm()) &&
        (await runWrite(createSaveWrite(form.state.values)));
      if (!isSaved) return;
      playHaptic("save");
      leaveGuard.leaveScreen(navigateAfterSave);
    });
  }

  return {
    form,
    anchors,
    leaveGuard,
    isSaving: isRunning || leaveGuard.isLeaving,
    validateForm,
    saveForm,
  };
}
