import { DraftList } from "@/components/draft/DraftList";
import { FreeTierBanner } from "@/components/paywall/FreeTierBanner";
import { NoticeBanner } from "@/components/ui/NoticeBanner";
import { useAppSelector } from "@/hooks/use-store";
import { useWrite } from "@/hooks/use-write";
import { formatEntryUsage } from "@/lib/entitlement";
import {
  selectHasExamples,
  selectOwnEntryCount,
} from "@/store/entries/entries-slice";
import { removeExamples } from "@/store/entries/example-thunks";

export function JournalListHeader() {
  const ownEntryCount = useAppSelector(selectOwnEntryCount);
  const hasExamples = useAppSelector(selectHasExamples);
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
      <DraftList />
    </>
  );
}
