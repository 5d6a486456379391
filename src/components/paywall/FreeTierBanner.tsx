import { AppButton } from "@/components/ui/AppButton";
import { NoticeBanner } from "@/components/ui/NoticeBanner";
import { useProGate } from "@/hooks/entitlement/use-pro-gate";
import { useAppSelector } from "@/hooks/use-store";
import type { PaywallReason } from "@/lib/entitlement";
import {
  selectIsPro,
  selectSubscriptionNotice,
} from "@/store/entitlement/entitlement-selectors";

type FreeTierBannerProps = { reason: PaywallReason; message?: string };

/** Explains read-only content and leads to the paywall. It is hidden from Pro users. */
export function FreeTierBanner({
  reason,
  message = "Read-only without Pro",
}: FreeTierBannerProps) {
  const isPro = useAppSelector(selectIsPro);
  const notice = useAppSelector(selectSubscriptionNotice);
  const requireAccess = useProGate();
  if (isPro) return null;

  return (
    <NoticeBanner icon="lock-outline" message={message} detail={notice}>
      <AppButton onPress={() => requireAccess(reason)}>Unlock</AppButton>
    </NoticeBanner>
  );
}
