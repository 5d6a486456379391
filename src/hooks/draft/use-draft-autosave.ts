import type { AnyFormApi } from "@tanstack/react-form";
import { useEffect } from "react";
import { useRuntime } from "@/contexts/runtime-context";
import { useSnackbar } from "@/contexts/snackbar-context";
import { useAppStateChange } from "@/hooks/use-app-state-change";
import { useAppSelector } from "@/hooks/use-store";
import { selectDraftFailureMessage } from "@/store/drafts/drafts-slice";
import type { EditorSession } from "@/store/entries/editor-session";

const FAILURE_TOPIC = "draft-failure";

/** Stages each change of the form with the draft writer, and flushes on backgrounding and on unmount. */
export function useDraftAutosave(
  { store: formStore }: Pick<AnyFormApi, "store">,
  { entryId, isResumed }: EditorSession,
  isEnabled: boolean,
): void {
  const { draftWriter } = useRuntime();
  const { showSnackbar, dismissSnackbar } = useSnackbar();
  const failureMessage = useAppSelector((state) =>
    selectDraftFailureMessage(state, entryId),
  );

  useEffect(() => {
    if (!isEnabled) return;
    let stagedValues = formStore.state.values;
    const subscription = formStore.subscribe(({ values, isDefaultValue }) => {
      if (values === stagedValues) return;
      stagedValues = values;
      draftWriter.stageDraft(
        entryId,
        isResumed || !isDefaultValue ? values : null,
      );
    });
    return () => {
      subscription.unsubscribe();
      void draftWriter.flushDraft(entryId);
    };
  }, [draftWriter, entryId, formStore, isEnabled, isResumed]);

  useEffect(() => {
    if (!failureMessage) return;
    showSnackbar(failureMessage, { topic: FAILURE_TOPIC });
    return () => dismissSnackbar(FAILURE_TOPIC);
  }, [dismissSnackbar, failureMessage, showSnackbar]);

  useAppStateChange((status) => {
    if (status !== "active") void draftWriter.flushDraft(entryId);
  });
}
