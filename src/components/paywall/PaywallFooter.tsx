import { StyleSheet } from "react-native";
import { AppButton } from "@/components/ui/AppButton";
import { AppText, MutedText } from "@/components/ui/AppText";
import { BusyIndicator } from "@/components/ui/BusyIndicator";
import { BILLING_MESSAGES } from "@/hooks/entitlement/billing-messages";
import type { usePaywall } from "@/hooks/entitlement/use-paywall";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { PlanId } from "@/services/billing/billing-service";
import { layout } from "@/styles/layout";
import { PLAN_LABELS } from "./PlanOption";

type PaywallFooterProps = ReturnType<typeof usePaywall> & { planId: PlanId };

/** Purchase, with the selected plan's terms beside it and the latest outcome above. */
export function PaywallFooter({
  planId,
  plans,
  outcome,
  isPending,
  isBusy,
  startPurchase,
  startRestore,
  reloadPlans,
}: PaywallFooterProps) {
  const shownOutcome = outcome ?? (isPending ? "pending" : undefined);
  const message =
    shownOutcome && !isBusy ? BILLING_MESSAGES[shownOutcome] : undefined;
  useAnnouncement(message);
  const plan = plans?.find(({ id }) => id === planId);
  const needsRetry = outcome === "unreachable" || (plans === null && !isBusy);

  return (
    <>
      {isBusy && <BusyIndicator label="Contacting the store" />}
      {message && (
        <AppText role="alert" variant="titleSmall" style={styles.line}>
          {message}
        </AppText>
      )}
      {plan && !isPending && (
        <MutedText style={styles.line}>
          {plan.displayPrice} {PLAN_LABELS[planId].period}. Renews automatically
          until you cancel.
        </MutedText>
      )}
      <AppButton mode="outlined" disabled={isBusy} onPress={startRestore}>
        Restore
      </AppButton>
      {needsRetry ? (
        <AppButton
          mode="contained"
          disabled={isBusy}
          onPress={reloadPlans}
          style={layout.grow}
        >
          Retry
        </AppButton>
      ) : (
        <AppButton
          mode="contained"
          disabled={isBusy || isPending}
          onPress={() => startPurchase(planId)}
          style={layout.grow}
        >
          {isPending ? "Pending" : "Purchase"}
        </AppButton>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { width: "100%", textAlign: "center" },
});
