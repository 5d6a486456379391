import { router } from "expo-router";
import { useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { ContentScrollView } from "@/components/layout/ContentScrollView";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { AppButton } from "@/components/ui/AppButton";
import { AppText, MutedText } from "@/components/ui/AppText";
import { LabeledRow } from "@/components/ui/LabeledRow";
import { NoticeBanner } from "@/components/ui/NoticeBanner";
import { SectionCard } from "@/components/ui/SectionCard";
import { usePaywall } from "@/hooks/entitlement/use-paywall";
import { navigateBack } from "@/hooks/navigate-back";
import { useAppSelector } from "@/hooks/use-store";
import { useThemeTokens } from "@/hooks/use-theme-tokens";
import {
  FREE_ENTRY_LIMIT,
  UNCONFIRMED_SUBSCRIPTION_MESSAGE,
} from "@/lib/entitlement";
import type { PlanId } from "@/services/billing/billing-service";
import { selectProStatus } from "@/store/entitlement/entitlement-selectors";
import { layout } from "@/styles/layout";
import { SPACING } from "@/styles/tokens";
import { BILLING_MESSAGES } from "./billing-messages";
import { PlanOption } from "./PlanOption";

const BENEFITS = [
  {
    icon: "infinity",
    title: "Unlimited tastings",
    description: "Keep every glass you score",
  },
  {
    icon: "bottle-wine-outline",
    title: "Cellar",
    description: "Track the bottles you own",
  },
  {
    icon: "bookmark-multiple-outline",
    title: "Collections",
    description: "Group tastings your own way",
  },
  {
    icon: "tray-arrow-up",
    title: "CSV export",
    description: "Take your notes to a spreadsheet",
  },
];

export function PaywallScreen() {
  const { colors } = useThemeTokens();
  const proStatus = useAppSelector(selectProStatus);
  const { plans, outcome, isBusy, startPurchase, startRestore, reloadPlans } =
    usePaywall();
  const [planId, setPlanId] = useState<PlanId>("yearly");
  const needsRetry = outcome === "unreachable" || (plans === null && !isBusy);

  return (
    <ScreenLayout
      title="Palatebook Pro"
      actions={<AppButton onPress={navigateBack}>Close</AppButton>}
      footer={
        <>
          {isBusy && (
            <ActivityIndicator
              aria-label="Contacting the store"
              color={colors.primary}
              style={styles.status}
            />
          )}
          {outcome && (
            <AppText
              role="alert"
              aria-live="polite"
              variant="titleSmall"
              style={[styles.status, layout.centeredText]}
            >
              {BILLING_MESSAGES[outcome]}
            </AppText>
          )}
          <AppButton mode="outlined" disabled={isBusy} onPress={startRestore}>
            Restore
          </AppButton>
          <AppButton
            mode="contained"
            disabled={isBusy}
            onPress={needsRetry ? reloadPlans : () => startPurchase(planId)}
            style={styles.mainButton}
          >
            {needsRetry ? "Retry" : "Purchase"}
          </AppButton>
        </>
      }
    >
      {proStatus === "unconfirmed" && (
        <NoticeBanner
          icon="wifi-off"
          message={UNCONFIRMED_SUBSCRIPTION_MESSAGE}
        />
      )}
      <ContentScrollView>
        {plans && (
          <View role="radiogroup" aria-label="Plan" style={layout.row}>
            {plans.map((plan) => (
              <PlanOption
                key={plan.id}
                plan={plan}
                isSelected={plan.id === planId}
                onSelect={() => setPlanId(plan.id)}
              />
            ))}
          </View>
        )}
        <SectionCard title="What you get" isList>
          {BENEFITS.map((benefit) => (
            <LabeledRow key={benefit.title} {...benefit} />
          ))}
        </SectionCard>
        <MutedText variant="bodySmall">
          The subscription renews automatically at the price shown until you
          cancel it. Cancel any time in Settings, under Manage subscription.
          Without Pro, Palatebook stays free for {FREE_ENTRY_LIMIT} entries and
          keeps everything you have saved.
        </MutedText>
        <View style={[layout.chipRow, styles.links]}>
          <AppButton onPress={() => router.navigate("/terms")}>
            Terms of Use
          </AppButton>
          <AppButton onPress={() => router.navigate("/privacy")}>
            Privacy Policy
          </AppButton>
        </View>
      </ContentScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  status: { width: "100%", paddingVertical: SPACING.xs },
  mainButton: { flexGrow: 1 },
  links: { justifyContent: "center" },
});
