import { Text } from "react-native-paper";
import { formatCalendarDate } from "@/lib/dates";
import legalText from "../../../assets/legal-text.json";
import { ContentScrollView } from "../ContentScrollView";
import { MutedText } from "../MutedText";
import { ScreenLayout } from "../ScreenLayout";
import { SectionCard } from "../SectionCard";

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
