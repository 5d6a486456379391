import { ContentScrollView } from "@/components/layout/ContentScrollView";
import { EmptyListView } from "@/components/ui/EmptyListView";
import { LabeledRow } from "@/components/ui/LabeledRow";
import { SectionCard } from "@/components/ui/SectionCard";
import { useProGate } from "@/hooks/entitlement/use-pro-gate";

type LockedPreviewProps = {
  title: string;
  message: string;
  features: { icon: string; title: string }[];
};

export function LockedPreview({
  title,
  message,
  features,
}: LockedPreviewProps) {
  const requireAccess = useProGate();
  return (
    <ContentScrollView>
      <EmptyListView
        icon="lock-outline"
        title={title}
        message={message}
        action={{ label: "Unlock", onPress: requireAccess }}
      />
      <SectionCard isList>
        {features.map((feature) => (
          <LabeledRow key={feature.title} {...feature} />
        ))}
      </SectionCard>
    </ContentScrollView>
  );
}
