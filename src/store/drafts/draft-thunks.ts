import { deleteDraft, upsertDraft } from "@/db/draft-repository";
import type { EntryFormValues } from "@/lib/form/entry-form";
import type { AppThunk } from "@/store/thunk-context";
import { createWrite, type WriteThunk } from "@/store/write-path";
import { draftDeleted, draftReverted, draftSaved } from "./drafts-slice";

/** Holds values for the next flushDraft. It dispatches no action, so a keystroke runs no selector. */
export function stageDraft(
  entryId: string,
  values: EntryFormValues | null,
): AppThunk<void> {
  return (_dispatch, _getState, { pendingDrafts }) => {
    pendingDrafts.set(entryId, values);
  };
}

/** Writes the staged values, which stay staged if the write fails. */
export function flushDraft(entryId: string): WriteThunk {
  const write = createWrite(
    async ({ transaction, pendingDrafts, currentTime }) => {
      // Read inside the write: a Save or Discard queued earlier has unstaged the values by now.
      const values = pendingDrafts.get(entryId);
      if (values === undefined) return null;
      if (values === null) {
        await deleteDraft(transaction, entryId);
        return draftReverted(entryId);
      }
      const draft = {
        entryId,
        values,
        isDamaged: false,
        updatedAt: currentTime.toISOString(),
      };
      await upsertDraft(transaction, draft);
      return draftSaved(draft);
    },
  );
  return async (dispatch, _getState, { pendingDrafts }) =>
    pendingDrafts.has(entryId) ? dispatch(write) : { ok: true };
}

export function discardDraft(entryId: string): WriteThunk {
  return createWrite(async ({ transaction }) => {
    await deleteDraft(transaction, entryId);
    return draftDeleted(entryId);
  });
}
