import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { layout } from "@/styles/layout";
import { SPACING } from "@/styles/tokens";
import { AppText, MutedText } from "./AppText";

const LONG_HEADING_LENGTH = 80;

export type RecordHeadingProps = {
  name: string;
  subtitle?: string;
  badge: ReactNode;
};

export function RecordHeading({
  name,
  subtitle = "",
  badge,
}: RecordHeadingProps) {
  const isLong = name.length + subtitle.length > LONG_HEADING_LENGTH;

  return (
    <View style={styles.heading}>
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
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  longName: { fontSize: 17, lineHeight: 22 },
});
