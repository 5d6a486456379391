import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { layout } from "@/styles/layout";
import { SPACING } from "@/styles/tokens";
import { AppText, MutedText } from "./AppText";
import { AttributeList, type Attribute } from "./AttributeList";
import { SectionCard } from "./SectionCard";

const LONG_HEADER_LENGTH = 80;

type SummaryCardProps = {
  name: string;
  subtitle: string;
  badge: ReactNode;
  attributes: Attribute[];
};

/** The first card of a detail screen. */
export function SummaryCard({
  name,
  subtitle,
  badge,
  attributes,
}: SummaryCardProps) {
  const isLong = name.length + subtitle.length > LONG_HEADER_LENGTH;
  return (
    <SectionCard style={styles.card}>
      <View style={styles.header}>
        <View style={layout.fill}>
          <AppText
            selectable
            role="heading"
            aria-level={2}
            variant="headlineSmall"
            style={isLong && styles.longName}
          >
            {name}
          </AppText>
          {subtitle !== "" && (
            <MutedText variant={isLong ? "bodyMedium" : "bodyLarge"}>
              {subtitle}
            </MutedText>
          )}
        </View>
        {badge}
      </View>
      <Divider style={styles.divider} />
      <AttributeList attributes={attributes} />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg },
  header: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.md },
  longName: { fontSize: 17, lineHeight: 22 },
  divider: { marginVertical: SPACING.xs },
});
