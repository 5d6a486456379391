import { ScrollView, StyleSheet, type ScrollViewProps } from "react-native";
import { layout } from "@/styles/layout";

/** One line of chips, whose height does not depend on their number. */
export function ScrollingRow({
  style,
  contentContainerStyle,
  ...props
}: ScrollViewProps) {
  return (
    <ScrollView
      horizontal
      role="group"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.row, style]}
      contentContainerStyle={[layout.row, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ row: { flexGrow: 0 } });
