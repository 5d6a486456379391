import isEqual from "fast-deep-equal";
import { useEffect, useEffectEvent, useRef } from "react";
import { useSnackbar } from "@/contexts/snackbar-context";
import type { ValidatedForm } from "@/hooks/form/use-validated-form";
import { useAppStateChange } from "@/hooks/use-app-state-change";
import { useAppDispatch } from "@/hooks/use-store";
import type { EntryFormValues } from "@/lib/form/entry-form";
import { flushDraft, stageDraft } from "@/store/drafts/draft-thunks";
import type { EditorSession } from "@/store/entries/editor-session";

// A throttle, not a debounce: continuous typing is also written at this interval.
const FLUSH_INTERVAL_MS = 400;

/** Stores the form as a draft shortly after each change, on backgrounding and on unmount. */
export function useDraftAutosave(
  form: ValidatedForm<EntryFormValues>,
  session: EditorSession,
  isEnabled: boolean,
): void {
  const dispatch = useAppDispatch();
  const { showSnackbar } = useSnackbar();
  const isFailingRef = useRef(false);
  const formStore = form.store;

  async function writeDraft() {
    const result = await dispatch(flushDraft(session.entryId));
    if (!result.ok && !isFailingRef.current) showSnackbar(result.message);
    isFailingRef.current = !result.ok;
  }
  const writeDraftFromEffect = useEffectEvent(writeDraft);

  useEffect(() => {
    if (!isEnabled) return;
    let stagedValues = formStore.state.values;
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    function flushStagedValues() {
      clearTimeout(timeoutId);
      timeoutId = undefined;
      void writeDraftFromEffect();
    }

    const subscription = formStore.subscribe(({ values }) => {
      if (values === stagedValues) return;
      stagedValues = values;
      const isUnsaved =
        session.isResumed || !isEqual(values, session.initialValues);
      dispatch(stageDraft(session.entryId, isUnsaved ? values : null));
      if (timeoutId === undefined)
        timeoutId = setTimeout(flushStagedValues, FLUSH_INTERVAL_MS);
    });
    return () => {
      subscription.unsubscribe();
      flushStagedValues();
    };
  }, [dispatch, formStore, isEnabled, session]);

  useAppStateChange((status) => {
    if (status !== "active") void writeDraft();
  });
}
