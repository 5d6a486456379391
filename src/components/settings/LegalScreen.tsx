import { ContentScrollView } from "@/components/layout/ContentScrollView";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { AppText, MutedText } from "@/components/ui/AppText";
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
            <AppText selectable variant="bodyMedium">
              {body}
            </AppText>
          </SectionCard>
        ))}
      </ContentScrollView>
    </ScreenLayout>
  );
}
