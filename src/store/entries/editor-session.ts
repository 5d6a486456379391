import { toCalendarDate } from "@/lib/dates";
import { listTastings } from "@/lib/drink/tasting";
import {
  createEntryFormValues,
  type EntryFormValues,
  type EntryPrefill,
} from "@/lib/form/entry-form";
import {
  createBottlePrefill,
  createDuplicatePrefill,
  createNextEntryPrefill,
  createTasteAgainPrefill,
  findOngoingEntry,
} from "@/lib/form/entry-prefills";
import type { Entry } from "@/lib/types";
import { selectBottleById } from "@/store/bottles/bottles-slice";
import { selectDraftByEntryId } from "@/store/drafts/drafts-slice";
import type { RootState } from "@/store/root-reducer";
import type { AppThunk } from "@/store/thunk-context";
import { selectEntryById } from "./entries-slice";

/** The record that prefills a new entry; at most one record is named. */
export type PrefillSource = {
  duplicatedEntryId?: string;
  previousEntryId?: string;
  bottleId?: string;
  /** For Taste again: a tasting, and the entry that contains it. */
  tastingId?: string;
  tastedEntryId?: string;
};

export type EditorSession = {
  entryId: string;
  storedEntry: Entry | undefined;
  initialValues: EntryFormValues;
  isResumed: boolean;
  /** True for a new entry that is dated today and has no draft. */
  followsCurrentDate: boolean;
  /** The recent tasting whose occasion and location a new entry is offered. */
  ongoingEntry: Entry | undefined;
  /** "<drink id>.<field>" for each year and ABV that the user types in this editor. */
  typedFieldKeys: Set<string>;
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
  const tastedEntry = selectEntryById(state, source.tastedEntryId);
  const tasting =
    tastedEntry &&
    listTastings(tastedEntry).find(({ id }) => id === source.tastingId);
  if (tasting)
    return createTasteAgainPrefill(tasting, today, state.settings.lastCategory);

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
      followsCurrentDate: !storedEntry && !draft && values.tastedOn === today,
      ongoingEntry: storedEntry
        ? undefined
        : findOngoingEntry(state.entries, getCurrentTime()),
      typedFieldKeys: new Set(),
    };
  };
}
