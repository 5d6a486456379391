import { StyleSheet } from "react-native";
import { MAX_CONTENT_WIDTH, SPACING } from "./tokens";

export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0 },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.38 },
  grow: { flexGrow: 1 },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  chipRow: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
  column: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" },
  screenContent: { padding: SPACING.lg, gap: SPACING.lg },
  centeredText: { textAlign: "center" },
});
