import { DraftList } from "@/components/draft/DraftList";
import { AppButton } from "@/components/ui/AppButton";
import { NoticeBanner } from "@/components/ui/NoticeBanner";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { formatCount } from "@/lib/text";
import {
  damageNoticeDismissed,
  selectDamagedEntryCount,
} from "@/store/journal/journal-slice";
import { UsageBanner } from "./UsageBanner";

export function JournalListHeader() {
  const damagedEntryCount = useAppSelector(selectDamagedEntryCount);
  const dispatch = useAppDispatch();

  return (
    <>
      <UsageBanner />
      {damagedEntryCount > 0 && (
        <NoticeBanner
          icon="alert-circle-outline"
          message={`Some flavors or tags of ${formatCount(damagedEntryCount, "tasting")} couldn’t be read. Everything else is here.`}
        >
          <AppButton onPress={() => dispatch(damageNoticeDismissed())}>
            Dismiss
          </AppButton>
        </NoticeBanner>
      )}
      <DraftList />
    </>
  );
}
