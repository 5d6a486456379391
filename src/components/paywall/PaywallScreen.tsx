import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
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
import {
  FREE_ENTRY_LIMIT,
  PAYWALL_MESSAGES,
  UNCONFIRMED_SUBSCRIPTION_MESSAGE,
  type PaywallReason,
} from "@/lib/entitlement";
import type { PlanId } from "@/services/billing/billing-service";
import { selectProStatus } from "@/store/entitlement/entitlement-selectors";
import { layout } from "@/styles/layout";
import { PaywallFooter } from "./PaywallFooter";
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

export function PaywallScreen({ reason }: { reason: PaywallReason }) {
  const proStatus = useAppSelector(selectProStatus);
  const paywall = usePaywall();
  const [planId, setPlanId] = useState<PlanId>("yearly");
  const { plans } = paywall;

  return (
    <ScreenLayout
      title="Palatebook Pro"
      actions={<AppButton onPress={navigateBack}>Close</AppButton>}
      footer={<PaywallFooter planId={planId} {...paywall} />}
    >
      {proStatus === "unconfirmed" && (
        <NoticeBanner
          icon="wifi-off"
          message={UNCONFIRMED_SUBSCRIPTION_MESSAGE}
        />
      )}
      <ContentScrollView>
        <AppText variant="titleMedium">{PAYWALL_MESSAGES[reason]}</AppText>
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
  links: { justifyContent: "center" },
});
