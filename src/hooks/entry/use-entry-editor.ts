import { useState } from "react";
import { useRuntime } from "@/contexts/runtime-context";
import { useDraftAutosave } from "@/hooks/draft/use-draft-autosave";
import { useProGate } from "@/hooks/entitlement/use-pro-gate";
import { useEditorForm } from "@/hooks/form/use-editor-form";
import { getEntryFormSchema, hasInactiveValues } from "@/lib/form/entry-form";
import { readClock } from "@/store/clock/clock-thunks";
import { selectIsPro } from "@/store/entitlement/entitlement-selectors";
import type { EditorSession } from "@/store/entries/editor-session";
import { saveEntry } from "@/store/entries/entry-thunks";
import { useDateRollover } from "./use-date-rollover";
import { useSaveNavigation, type SaveDestination } from "./use-save-navigation";

/** Something that a save would leave out, and that the user must confirm first. */
export type SaveOmission = "single-scores" | "glasses" | "bottle-link";

type SaveRequest = {
  destination: SaveDestination;
  confirmedOmissions: SaveOmission[];
};

/** The entry editor's form, and its Save, Finish later and Discard actions. */
export function useEntryEditor(
  session: EditorSession,
  onInvalid: (path: string) => void,
) {
  const { entryId, storedEntry } = session;
  const { store, draftWriter } = useRuntime();
  const requireAccess = useProGate();
  const openDestination = useSaveNavigation(session);
  const [defaultValues, setDefaultValues] = useState(session.initialValues);
  const [blockedSave, setBlockedSave] = useState<
    SaveRequest & { omission: SaveOmission }
  >();
  const { form, anchors, leaveGuard, isSaving, submitForm, saveAndLeave } =
    useEditorForm({
      defaultValues,
      isInitiallyUnsaved: session.isResumed,
      createSchema: getEntryFormSchema,
      onInvalid,
    });
  useDateRollover(form, session, setDefaultValues);
  useDraftAutosave(form, session, !leaveGuard.isLeaving);

  function submitSave(request: SaveRequest) {
    store.dispatch(readClock());
    submitForm((values) => {
      const storedBottleId = storedEntry?.bottleId ?? null;
      const bottleId = selectIsPro(store.getState())
        ? values.bottleId
        : storedBottleId;
      const omissions: SaveOmission[] = [];
      if (hasInactiveValues(values))
        omissions.push(
          values.category === "flight" ? "single-scores" : "glasses",
        );
      if (bottleId !== values.bottleId) omissions.push("bottle-link");

      const omission = omissions.find(
        (candidate) => !request.confirmedOmissions.includes(candidate),
      );
      if (omission) return setBlockedSave({ ...request, omission });
      return saveAndLeave(saveEntry(entryId, { ...values, bottleId }), () =>
        openDestination(request.destination),
      );
    });
  }

  return {
    form,
    anchors,
    leaveGuard,
    isSaving,
    requestSave: (destination: SaveDestination) =>
      submitSave({ destination, confirmedOmissions: [] }),
    /** Set while a save awaits confirmation. */
    omissionPrompt: blockedSave && {
      omission: blockedSave.omission,
      onConfirm: () =>
        submitSave({
          ...blockedSave,
          confirmedOmissions: [
            ...blockedSave.confirmedOmissions,
            blockedSave.omission,
          ],
        }),
      onUnlock: async () =>
        (await requireAccess("bottleLink")) && submitSave(blockedSave),
      onClose: () => setBlockedSave(undefined),
    },
    // Both leave even when the write fails: the draft writer keeps retrying it.
    leaveWithDraft: () =>
      draftWriter.flushDraft(entryId).then(leaveGuard.confirmLeave),
    leaveWithoutDraft: () =>
      draftWriter.discardDraft(entryId).then(leaveGuard.confirmLeave),
  };
}
