import type { Middleware } from "@reduxjs/toolkit";
import type { EntryFormValues } from "@/lib/form/entry-form";
import { allDataDeleted, entryDeleted, entrySaved } from "@/store/events";
import type { ThunkContext } from "@/store/thunk-context";
import { draftDeleted, draftReverted, draftSaved } from "./drafts-slice";

/** Unstages values once they are written or obsolete, so that a late flush restores no draft. */
export function createPendingDraftsMiddleware({
  pendingDrafts,
}: ThunkContext): Middleware {
  function unstageWrittenValues(
    entryId: string,
    values: EntryFormValues | null,
  ) {
    if (pendingDrafts.get(entryId) === values) pendingDrafts.delete(entryId);
  }

  return () => (next) => (action) => {
    if (draftSaved.match(action))
      unstageWrittenValues(action.payload.entryId, action.payload.values);
    if (draftReverted.match(action)) unstageWrittenValues(action.payload, null);
    if (draftDeleted.match(action) || entryDeleted.match(action))
      pendingDrafts.delete(action.payload);
    if (entrySaved.match(action)) pendingDrafts.delete(action.payload.entry.id);
    if (allDataDeleted.match(action)) pendingDrafts.clear();
    return next(action);
  };
}
