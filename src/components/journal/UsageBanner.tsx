import { AppButton } from "@/components/ui/AppButton";
import { NoticeBanner } from "@/components/ui/NoticeBanner";
import { useProGate } from "@/hooks/entitlement/use-pro-gate";
import { useAppSelector, useFocusedSelector } from "@/hooks/use-store";
import { useWrite } from "@/hooks/use-write";
import { formatEntryUsage } from "@/lib/entitlement";
import {
  selectIsPro,
  selectSubscriptionNotice,
} from "@/store/entitlement/entitlement-selectors";
import {
  selectHasExamples,
  selectOwnEntryCount,
} from "@/store/entries/entry-selectors";
import { removeExamples } from "@/store/entries/example-thunks";

/** One banner for the free tier's usage and for removing the examples. */
export function UsageBanner() {
  const isPro = useAppSelector(selectIsPro);
  const notice = useAppSelector(selectSubscriptionNotice);
  const ownEntryCount = useFocusedSelector(selectOwnEntryCount);
  const hasExamples = useAppSelector(selectHasExamples);
  const requireAccess = useProGate();
  const runWrite = useWrite();
  if (isPro && !hasExamples) return null;

  return (
    <NoticeBanner
      message={isPro ? "Done exploring?" : formatEntryUsage(ownEntryCount)}
      detail={notice}
    >
      {hasExamples && (
        <AppButton
          onPress={() => runWrite(removeExamples(), "Examples removed")}
        >
          Remove examples
        </AppButton>
      )}
      {!isPro && (
        <AppButton onPress={() => requireAccess("entryLimit")}>
          Go unlimited
        </AppButton>
      )}
    </NoticeBanner>
  );
}
