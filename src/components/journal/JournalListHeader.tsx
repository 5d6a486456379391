import { useAppSelector } from "@/hooks/use-store";
import { useWrite } from "@/hooks/use-write";
import { formatEntryUsage } from "@/lib/entitlement";
import {
  selectHasExamples,
  selectOwnEntryCount,
} from "@/store/entries/entries-slice";
import { removeExamples } from "@/store/entries/example-thunks";
import { NoticeBanner } from "../NoticeBanner";
import { FreeTierBanner } from "../paywall/FreeTierBanner";
import { DraftList } from "./DraftList";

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
            onPress: () => runWrite(removeExamples()),
          }}
        />
      )}
      <DraftList />
    </>
  );
}
