import { useAppSelector } from "@/hooks/use-store";
import { selectEntryById } from "@/store/entries/entries-slice";
import { selectIsJournalComplete } from "@/store/journal/journal-slice";

/** Whether entryId is absent from the store while part of the journal is still unread. */
export function useIsEntryLoading(entryId: string | undefined): boolean {
  return useAppSelector(
    (state) =>
      entryId !== undefined &&
      !selectIsJournalComplete(state) &&
      !selectEntryById(state, entryId),
  );
}
