import {
  revalidateLogic,
  useSelector,
  type StandardSchemaV1,
} from "@tanstack/react-form";
import { useEffect, useState } from "react";
import { useAppForm } from "@/contexts/form-context";
import { useServices } from "@/contexts/runtime-context";
import { useScrollAnchors } from "@/contexts/scroll-anchors-context";
import { useWrite } from "@/hooks/use-write";
import type { WriteThunk } from "@/store/write-path";
import { getIssuesByPath } from "./use-bound-field";
import { useLeaveGuard } from "./use-leave-guard";

type EditorFormOptions<Values> = {
  defaultValues: Values;
  /** True when defaultValues are themselves unsaved, as in a resumed draft. */
  isInitiallyUnsaved?: boolean;
  createSchema: (currentTime: Date) => StandardSchemaV1<Values, unknown>;
  /** Mounts the first invalid field, before the form scrolls to it. */
  onInvalid?: (path: string) => void;
};

/** What the entry and bottle editors share: validation from the first submission on, saving once, and the leave guard. */
export function useEditorForm<Values>({
  defaultValues,
  isInitiallyUnsaved = false,
  createSchema,
  onInvalid,
}: EditorFormOptions<Values>) {
  const { getCurrentTime, playHaptic } = useServices();
  const anchors = useScrollAnchors();
  const runWrite = useWrite();
  const [invalidField, setInvalidField] = useState<{ path: string }>();

  const form = useAppForm({
    defaultValues,
    canSubmitWhenInvalid: true,
    validationLogic: revalidateLogic(),
    validators: {
      onDynamic: ({ formApi }): unknown =>
        formApi.parseValuesWithSchema(createSchema(getCurrentTime())),
    },
    onSubmitMeta: {} as { onValid?: (values: Values) => unknown },
    onSubmit: ({ value, meta }) => meta.onValid?.(value),
    onSubmitInvalid({ formApi }) {
      const [path = ""] = Object.keys(getIssuesByPath(formApi.state));
      onInvalid?.(path);
      setInvalidField({ path });
    },
  });
  const isChanged = useSelector(
    form.store,
    ({ isDefaultValue }) => !isDefaultValue,
  );
  const isSubmitting = useSelector(form.store, (state) => state.isSubmitting);
  const leaveGuard = useLeaveGuard(isInitiallyUnsaved || isChanged);

  useEffect(() => {
    if (invalidField) anchors.scrollToAnchor(invalidField.path);
  }, [anchors, invalidField]);

  return {
    form,
    anchors,
    leaveGuard,
    isSaving: isSubmitting || leaveGuard.isLeaving,
    /** Shows every error, or calls onValid. A call during another submission is ignored. */
    submitForm(onValid: (values: Values) => unknown) {
      if (!form.state.isSubmitting) void form.handleSubmit({ onValid });
    },
    async saveAndLeave(saveWrite: WriteThunk, navigateAfterSave: () => void) {
      if (!(await runWrite(saveWrite))) return;
      playHaptic("save");
      leaveGuard.leaveScreen(navigateAfterSave);
    },
  };
}
