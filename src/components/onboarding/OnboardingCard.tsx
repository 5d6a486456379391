import type { ReactNode } from "react";
import { Image, StyleSheet, View } from "react-native";
import { ContentScrollView } from "@/components/layout/ContentScrollView";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { AppText, MutedText } from "@/components/ui/AppText";
import { SectionCard } from "@/components/ui/SectionCard";
import { layout } from "@/styles/layout";
import { SPACING } from "@/styles/tokens";

type OnboardingCardProps = {
  title: string;
  message: string;
  children?: ReactNode;
};

export function OnboardingCard({
  title,
  message,
  children,
}: OnboardingCardProps) {
  return (
    <ScreenLayout>
      <ContentScrollView isCentered>
        <View style={styles.container}>
          <SectionCard style={styles.card}>
            <Image
              aria-hidden
              alt=""
              source={require("../../../assets/images/icon.png")}
              style={styles.logo}
            />
            <AppText
              role="heading"
              variant="headlineMedium"
              style={layout.centeredText}
            >
              {title}
            </AppText>
            <MutedText variant="bodyLarge" style={styles.message}>
              {message}
            </MutedText>
            {children}
          </SectionCard>
        </View>
      </ContentScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  container: { width: "100%", maxWidth: 420, alignSelf: "center" },
  card: { paddingVertical: SPACING.xl, paddingHorizontal: 20, gap: SPACING.md },
  logo: {
    width: 88,
    height: 88,
    alignSelf: "center",
    marginVertical: SPACING.sm,
    borderRadius: 20,
  },
  message: { marginBottom: SPACING.md, textAlign: "center" },
});
