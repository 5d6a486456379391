import Constants from "expo-constants";
import { router } from "expo-router";
import { ContentScrollView } from "@/components/layout/ContentScrollView";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { MutedText } from "@/components/ui/AppText";
import { LabeledRow } from "@/components/ui/LabeledRow";
import { SectionCard } from "@/components/ui/SectionCard";
import { layout } from "@/styles/layout";
import legalText from "../../../assets/legal-text.json";
import { AppearanceSection } from "./AppearanceSection";
import { DataSection } from "./DataSection";
import { SubscriptionSection } from "./SubscriptionSection";

export function SettingsScreen() {
  return (
    <ScreenLayout isTab title="Settings">
      <ContentScrollView>
        <SubscriptionSection />
        <DataSection />
        <AppearanceSection />
        <SectionCard title="Responsible use">
          <MutedText>{legalText.responsibleUse}</MutedText>
          <MutedText>{legalText.noPurchase}</MutedText>
        </SectionCard>
        <SectionCard title="About" isList>
          <LabeledRow
            icon="file-document-outline"
            title={legalText.terms.title}
            trailingIcon="chevron-right"
            onPress={() => router.navigate("/terms")}
          />
          <LabeledRow
            icon="shield-lock-outline"
            title={legalText.privacy.title}
            trailingIcon="chevron-right"
            onPress={() => router.navigate("/privacy")}
          />
        </SectionCard>
        <MutedText variant="bodySmall" style={layout.centeredText}>
          Palatebook version {Constants.expoConfig?.version}
        </MutedText>
      </ContentScrollView>
    </ScreenLayout>
  );
}
