import { DraftList } from "@/components/draft/DraftList";
import { FreeTierBanner } from "@/components/paywall/FreeTierBanner";
import { NoticeBanner } from "@/components/ui/NoticeBanner";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { useWrite } from "@/hooks/use-write";
import { formatEntryUsage } from "@/lib/entitlement";
import { formatCount } from "@/lib/text";
import {
  selectHasExamples,
  selectOwnEntryCount,
} from "@/store/entries/entry-selectors";
import { removeExamples } from "@/store/entries/example-thunks";
import {
  damageNoticeDismissed,
  selectDamagedEntryCount,
} from "@/store/journal/journal-slice";

export function JournalListHeader() {
  const ownEntryCount = useAppSelector(selectOwnEntryCount);
  const hasExamples = useAppSelector(selectHasExamples);
  const damagedEntryCount = useAppSelector(selectDamagedEntryCount);
  const dispatch = useAppDispatch();
  const runWrite = useWrite();
  return (
    <>
      <FreeTierBanner
        icon="notebook-outline"
        message={formatEntryUsage(ownEntryCount)}
        actionLabel="Go unlimited"
      />
      {hasExamples && (
        <NoticeBanner
          icon="lightbulb-outline"
          message="Done exploring?"
          action={{
            label: "Remove examples",
            onPress: () => runWrite(removeExamples(), "Examples removed"),
          }}
        />
      )}
      {damagedEntryCount > 0 && (
        <NoticeBanner
          icon="alert-circle-outline"
          message={`Some flavors or tags of ${formatCount(damagedEntryCount, "tasting")} couldn’t be read. Everything else is here.`}
          action={{
            label: "Dismiss",
            onPress: () => dispatch(damageNoticeDismissed()),
          }}
        />
      )}
      <DraftList />
    </>
  );
}
