import { router } from "expo-router";
import { useState } from "react";
import { useRuntime, useServices } from "@/contexts/runtime-context";
import { useSnackbar } from "@/contexts/snackbar-context";
import { useDraftAutosave } from "@/hooks/draft/use-draft-autosave";
import { useProGate } from "@/hooks/entitlement/use-pro-gate";
import { useEditorForm } from "@/hooks/form/use-editor-form";
import type { ValidatedForm } from "@/hooks/form/use-validated-form";
import { useAppStore } from "@/hooks/use-store";
import { formatEntryUsage } from "@/lib/entitlement";
import {
  createEntryFormSchema,
  hasInactiveValues,
  type EntryFormValues,
} from "@/lib/form/entry-form";
import {
  selectCanAddEntry,
  selectIsPro,
} from "@/store/entitlement/entitlement-selectors";
import type { EditorSession } from "@/store/entries/editor-session";
import { selectOwnEntryCount } from "@/store/entries/entry-selectors";
import { saveEntry } from "@/store/entries/entry-thunks";

export type EntryForm = ValidatedForm<EntryFormValues>;

/** The screen that follows a successful save. */
type SaveDestination = "detail" | "next-entry";

/** The entry editor's form and every way out of it. */
export function useEntryEditor(session: EditorSession) {
  const { entryId } = session;
  const store = useAppStore();
  const { createId } = useServices();
  const requireAccess = useProGate();
  const { showSnackbar } = useSnackbar();
  const { draftWriter } = useRuntime();
  const [unconfirmedDestination, setUnconfirmedDestination] =
    useState<SaveDestination | null>(null);
  const { form, anchors, leaveGuard, isSaving, validateForm, saveForm } =
    useEditorForm({
      initialValues: session.initialValues,
      isInitiallyUnsaved: session.isResumed,
      createSchema: createEntryFormSchema,
      createSaveWrite: (values) => saveEntry(entryId, values),
    });
  useDraftAutosave(form, session, !leaveGuard.isLeaving);

  function openDetail() {
    // dismissTo matches by route name, so for a duplicate it would reuse the original's screen.
    if (session.storedEntry) router.dismissTo(`/entries/${entryId}`);
    else router.replace(`/entries/${entryId}`);
  }

  async function openNextEntry() {
    const canAddEntry = await requireAccess("lastFreeEntry", selectCanAddEntry);
    const state = store.getState();
    showSnackbar(
      selectIsPro(state)
        ? "Saved"
        : `Saved · ${formatEntryUsage(selectOwnEntryCount(state))}`,
      { isForNextScreen: true },
    );
    if (!canAddEntry) return openDetail();
    router.replace({
      pathname: "/entries/new",
      params: { entryId: createId(), previousEntryId: entryId },
    });
  }

  function commitSave(destination: SaveDestination) {
    return saveForm(destination === "detail" ? openDetail : openNextEntry);
  }

  async function requestSave(destination: SaveDestination) {
    if (!hasInactiveValues(form.state.values)) return commitSave(destination);
    if (await validateForm()) setUnconfirmedDestination(destination);
  }

  return {
    form,
    anchors,
    leaveGuard,
    isSaving,
    requestSave,
    commitSave,
    /** Set while a save that would drop scores or flight items awaits confirmation. */
    unconfirmedDestination,
    cancelSave: () => setUnconfirmedDestination(null),
    leaveWithDraft: () =>
      draftWriter.flushDraft(entryId).then(leaveGuard.confirmLeave),
    leaveWithoutDraft: () =>
      draftWriter.discardDraft(entryId).then(leaveGuard.confirmLeave),
  };
}
