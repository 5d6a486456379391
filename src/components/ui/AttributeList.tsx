import { StyleSheet, View } from "react-native";
import { useThemeTokens } from "@/hooks/use-theme-tokens";
import { layout } from "@/styles/layout";
import { SPACING } from "@/styles/tokens";
import { AppIcon } from "./AppIcon";
import { MutedText } from "./AppText";

export type Attribute = { icon: string; label: string; text: string | null };

/** Shows the attributes that have text. */
export function AttributeList({ attributes }: { attributes: Attribute[] }) {
  const { colors } = useThemeTokens();
  return attributes
    .filter(({ text }) => text !== null)
    .map(({ icon, label, text }) => (
      <View
        key={label}
        accessible
        role="group"
        aria-label={`${label}: ${text}`}
        style={styles.attribute}
      >
        <View style={styles.icon}>
          <AppIcon name={icon} size={16} color={colors.onSurfaceVariant} />
        </View>
        <MutedText style={layout.fill}>{text}</MutedText>
      </View>
    ));
}

const styles = StyleSheet.create({
  attribute: { flexDirection: "row", gap: SPACING.sm },
  icon: { paddingTop: 2 },
});
