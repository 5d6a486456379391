import type { Middleware } from "@reduxjs/toolkit";
import { deleteDraft, upsertDraft } from "@/db/draft-repository";
import type { EntryFormValues } from "@/lib/form/entry-form";
import { getOrCreate } from "@/lib/memoize";
import { allDataDeleted } from "@/store/events";
import { createWrite, type WriteThunk } from "@/store/write-path";
import type { WriteResult } from "@/store/write-result";
import {
  draftWriteFailed,
  draftWritten,
  findObsoleteDraftId,
} from "./drafts-slice";

// A throttle, not a debounce: continuous typing is also written at this interval.
const FLUSH_INTERVAL_MS = 400;
const MAX_RETRY_DELAY_MS = 5_000;

type StagedDraft = {
  /** Null requests the draft's deletion. */
  values: EntryFormValues | null;
  failureCount: number;
  timeoutId?: ReturnType<typeof setTimeout>;
};

/** Stages form values, writes them on a timer, retries a failed write, and cancels an obsolete one. */
export function createDraftWriter(
  dispatchThunk: (thunk: WriteThunk) => Promise<WriteResult>,
) {
  const stagedDrafts = new Map<string, StagedDraft>();

  function cancelDraft(entryId: string) {
    clearTimeout(stagedDrafts.get(entryId)?.timeoutId);
    stagedDrafts.delete(entryId);
  }

  function scheduleFlush(entryId: string, stagedDraft: StagedDraft) {
    stagedDraft.timeoutId ??= setTimeout(
      () => void flushDraft(entryId),
      Math.min(
        FLUSH_INTERVAL_MS * 2 ** stagedDraft.failureCount,
        MAX_RETRY_DELAY_MS,
      ),
    );
  }

  /** Dispatches no action, so a keystroke runs no selector. */
  function stageDraft(entryId: string, values: EntryFormValues | null): void {
    const stagedDraft = getOrCreate(stagedDrafts, entryId, () => ({
      values,
      failureCount: 0,
    }));
    stagedDraft.values = values;
    scheduleFlush(entryId, stagedDraft);
  }

  /** Writes the staged values now. After a failure they stay staged, and the store shows them as unwritten. */
  async function flushDraft(entryId: string): Promise<WriteResult> {
    const stagedDraft = stagedDrafts.get(entryId);
    if (!stagedDraft) return { ok: true };
    clearTimeout(stagedDraft.timeoutId);
    stagedDraft.timeoutId = undefined;
    const isCancelled = () => stagedDrafts.get(entryId) !== stagedDraft;

    return dispatchThunk(async (dispatch, _getState, { getCurrentTime }) => {
      const { values } = stagedDraft;
      const draft = values && {
        entryId,
        values,
        isDamaged: false,
        updatedAt: getCurrentTime().toISOString(),
      };
      const result = await dispatch(
        createWrite(async ({ transaction }) => {
          // Checked inside the write, because a Save or a deletion can be queued before it.
          if (isCancelled()) return null;
          await (draft
            ? upsertDraft(transaction, draft)
            : deleteDraft(transaction, entryId));
          return draftWritten({ entryId, draft });
        }),
      );

      if (isCancelled()) return result;
      stagedDraft.failureCount = result.ok ? 0 : stagedDraft.failureCount + 1;
      if (!result.ok) {
        dispatch(draftWriteFailed({ entryId, draft, message: result.message }));
        scheduleFlush(entryId, stagedDraft);
      } else if (stagedDraft.values === values) cancelDraft(entryId);
      return result;
    });
  }

  const middleware: Middleware = () => (next) => (action) => {
    const entryId = findObsoleteDraftId(action);
    if (entryId !== undefined) cancelDraft(entryId);
    if (allDataDeleted.match(action))
      [...stagedDrafts.keys()].forEach(cancelDraft);
    return next(action);
  };

  return {
    middleware,
    stageDraft,
    flushDraft,
    discardDraft(entryId: string): Promise<WriteResult> {
      stageDraft(entryId, null);
      return flushDraft(entryId);
    },
  };
}
