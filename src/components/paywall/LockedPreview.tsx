import { ContentScrollView } from "@/components/layout/ContentScrollView";
import { EmptyListView } from "@/components/ui/EmptyListView";
import { LabeledRow } from "@/components/ui/LabeledRow";
import { SectionCard } from "@/components/ui/SectionCard";
import { useProGate } from "@/hooks/entitlement/use-pro-gate";
import { PAYWALL_MESSAGES, type PaywallReason } from "@/lib/entitlement";

type LockedPreviewProps = {
  title: string;
  reason: PaywallReason;
  features: { icon: string; title: string }[];
};

export function LockedPreview({ title, reason, features }: LockedPreviewProps) {
  const requireAccess = useProGate();
  return (
    <ContentScrollView>
      <EmptyListView
        icon="lock-outline"
        title={title}
        message={PAYWALL_MESSAGES[reason]}
        action={{ label: "Unlock", onPress: () => requireAccess(reason) }}
      />
      <SectionCard isList>
        {features.map((feature) => (
          <LabeledRow key={feature.title} {...feature} />
        ))}
      </SectionCard>
    </ContentScrollView>
  );
}
