import { MutedText } from "@/components/ui/AppText";
import { NoticeBanner } from "@/components/ui/NoticeBanner";
import { useProGate } from "@/hooks/entitlement/use-pro-gate";
import { useAppSelector } from "@/hooks/use-store";
import { UNCONFIRMED_SUBSCRIPTION_MESSAGE } from "@/lib/entitlement";
import { selectProStatus } from "@/store/entitlement/entitlement-selectors";

type FreeTierBannerProps = {
  icon?: string;
  message?: string;
  actionLabel?: string;
};

/** Leads to the paywall, and is hidden from Pro users. By default it explains read-only content. */
export function FreeTierBanner({
  icon = "lock-outline",
  message = "Read-only without Pro",
  actionLabel = "Unlock",
}: FreeTierBannerProps) {
  const proStatus = useAppSelector(selectProStatus);
  const requireAccess = useProGate();
  if (proStatus === "active") return null;
  return (
    <NoticeBanner
      icon={icon}
      message={message}
      action={{ label: actionLabel, onPress: requireAccess }}
    >
      {proStatus === "unconfirmed" && (
        <MutedText variant="bodySmall">
          {UNCONFIRMED_SUBSCRIPTION_MESSAGE}
        </MutedText>
      )}
    </NoticeBanner>
  );
}
