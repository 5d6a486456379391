import { StyleSheet, View } from "react-native";
import { Icon } from "react-native-paper";
import { useThemeTokens } from "@/hooks/use-theme-tokens";
import { layout } from "@/styles/layout";
import { SPACING } from "@/styles/tokens";
import { MutedText } from "./MutedText";

export type Fact = { icon: string; label: string; text: string | null };

/** Shows the facts that have text. */
export function FactList({ facts }: { facts: Fact[] }) {
  const { colors } = useThemeTokens();
  return facts
    .filter(({ text }) => text !== null)
    .map(({ icon, label, text }) => (
      <View
        key={label}
        accessible
        role="group"
        aria-label={`${label}: ${text}`}
        style={styles.fact}
      >
        <View style={styles.icon}>
          <Icon source={icon} size={16} color={colors.onSurfaceVariant} />
        </View>
        <MutedText style={layout.fill}>{text}</MutedText>
      </View>
    ));
}

const styles = StyleSheet.create({
  fact: { flexDirection: "row", gap: SPACING.sm },
  icon: { paddingTop: 2 },
});
