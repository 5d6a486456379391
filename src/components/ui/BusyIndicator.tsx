import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useThemeTokens } from "@/hooks/use-theme-tokens";
import { layout } from "@/styles/layout";
import { SPACING } from "@/styles/tokens";
import { MutedText } from "./AppText";

export function BusyIndicator({ label }: { label: string }) {
  const { colors } = useThemeTokens();

  return (
    <View style={[layout.row, styles.row]}>
      <ActivityIndicator aria-label={label} color={colors.primary} />
      <MutedText aria-hidden>{label}…</MutedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { width: "100%", justifyContent: "center", padding: SPACING.xs },
});
