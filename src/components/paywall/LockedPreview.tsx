import { useProGate } from "@/hooks/use-pro-gate";
import { ContentScrollView } from "../ContentScrollView";
import { EmptyListView } from "../EmptyListView";
import { LabeledRow } from "../LabeledRow";
import { SectionCard } from "../SectionCard";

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
