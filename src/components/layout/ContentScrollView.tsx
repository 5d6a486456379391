import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { layout } from "@/styles/layout";

type ContentScrollViewProps = { isCentered?: boolean; children: ReactNode };

export function ContentScrollView({
  isCentered,
  children,
}: ContentScrollViewProps) {
  return (
    // tabIndex lets a hardware keyboard scroll content that has no controls.
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        layout.screenContent,
        isCentered && styles.centered,
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: "center" },
});
