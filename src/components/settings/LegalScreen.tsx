import { Text } from "react-native-paper";
import { ContentScrollView } from "@/components/layout/ContentScrollView";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { MutedText } from "@/components/ui/MutedText";
import { SectionCard } from "@/components/ui/SectionCard";
import { formatCalendarDate } from "@/lib/dates";
import legalText from "../../../assets/legal-text.json";

export function LegalScreen({
  documentName,
}: {
  documentName: "terms" | "privacy";
}) {
  const { title, effectiveOn, sections } = legalText[documentName];
  return (
    <ScreenLayout title={title} hasBackButton>
      <ContentScrollView>
        <MutedText>Effective {formatCalendarDate(effectiveOn)}</MutedText>
        {sections.map(({ heading, body }) => (
          <SectionCard key={heading} title={heading}>
            <Text selectable variant="bodyMedium">
              {body}
            </Text>
          </SectionCard>
        ))}
      </ContentScrollView>
    </ScreenLayout>
  );
}
