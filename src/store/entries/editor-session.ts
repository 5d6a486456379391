import { toCalendarDate } from "@/lib/dates";
import {
  createEntryFormValues,
  type EntryFormValues,
  type EntryPrefill,
} from "@/lib/form/entry-form";
import {
  createBottlePrefill,
  createDuplicatePrefill,
  createNextEntryPrefill,
} from "@/lib/form/entry-prefills";
import type { Entry } from "@/lib/types";
import { selectBottleById } from "@/store/bottles/bottles-slice";
import { selectDraftByEntryId } from "@/store/drafts/drafts-slice";
import type { RootState } from "@/store/root-reducer";
import type { AppThunk } from "@/store/thunk-context";
import { selectEntryById } from "./entries-slice";

/** The record that prefills a new entry; at most one id is set. */
export type PrefillSource = {
  duplicatedEntryId?: string;
  previousEntryId?: string;
  bottleId?: string;
};

export type EditorSession = {
  entryId: string;
  storedEntry: Entry | undefined;
  initialValues: EntryFormValues;
  isResumed: boolean;
};

function createPrefill(
  state: RootState,
  source: PrefillSource,
  today: string,
  createId: () => string,
): EntryPrefill {
  const duplicatedEntry = selectEntryById(state, source.duplicatedEntryId);
  if (duplicatedEntry)
    return createDuplicatePrefill(duplicatedEntry, today, createId);
  const previousEntry = selectEntryById(state, source.previousEntryId);
  if (previousEntry) return createNextEntryPrefill(previousEntry);
  const bottle = selectBottleById(state, source.bottleId);
  if (bottle) return createBottlePrefill(bottle, today);
  return { category: state.settings.lastCategory, tastedOn: today };
}

/** What the editor of entryId opens with: its draft, else the stored entry, else a prefill. */
export function createEditorSession(
  entryId: string,
  source: PrefillSource = {},
): AppThunk<EditorSession> {
  return (_dispatch, getState, { getCurrentTime, createId }) => {
    const state = getState();
    const storedEntry = selectEntryById(state, entryId);
    const draft = selectDraftByEntryId(state, entryId);
    const today = toCalendarDate(getCurrentTime());
    const values =
      draft?.values ??
      createEntryFormValues(
        storedEntry ?? createPrefill(state, source, today, createId),
        createId,
      );
    const bottleId = selectBottleById(state, values.bottleId)?.id ?? null;
    return {
      entryId,
      storedEntry,
      initialValues: { ...values, bottleId },
      isResumed: draft !== undefined,
    };
  };
}
