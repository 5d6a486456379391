import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/styles/tokens";

/** Unlike Paper's Dialog.Actions, this row wraps on narrow screens and with large text. */
export function DialogButtons({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    marginHorizontal: -SPACING.md,
  },
});
