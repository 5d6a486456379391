import type { PropsWithChildren } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SPACING } from "@/styles/tokens";

/** Scrolls when large text leaves too little height, so the dialog's buttons stay in view. */
export function DialogBody({ children }: PropsWithChildren) {
  return (
    <ScrollView
      tabIndex={0}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.md },
});
