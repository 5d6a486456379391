import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import {
  ScrollAnchorsContext,
  type ScrollAnchors,
} from "@/contexts/scroll-anchors-context";
import { tapFilter } from "@/lib/tap-filter";
import { layout } from "@/styles/layout";
import { SPACING } from "@/styles/tokens";

const FOOTER_HEIGHT = 64;
// From the name field to the bottom of the suggestions.
const SUGGESTIONS_OFFSET = 124;
// The appbar, one field, the footer and a small phone's keyboard.
const RESERVED_HEIGHT = 470;

type FormScrollViewProps = { anchors: ScrollAnchors; children: ReactNode };

/** Keeps the focused field, and the suggestions under it, above the keyboard and the footer. */
export function FormScrollView({ anchors, children }: FormScrollViewProps) {
  const { height } = useWindowDimensions();
  const { setScrollView, setContentView } = anchors;

  return (
    <KeyboardAwareScrollView
      ref={setScrollView}
      testID="form-scroll-view"
      bottomOffset={
        FOOTER_HEIGHT +
        Math.max(0, Math.min(SUGGESTIONS_OFFSET, height - RESERVED_HEIGHT))
      }
      keyboardShouldPersistTaps="handled"
      // By default the closing keyboard restores the offset from before the focus.
      disableScrollOnKeyboardHide
      style={layout.fill}
    >
      <View
        ref={setContentView}
        collapsable={false}
        // Unhandled, a repeated tap would close the keyboard.
        onStartShouldSetResponder={tapFilter.isRepeatedTouch}
        style={styles.content}
      >
        <ScrollAnchorsContext value={anchors}>{children}</ScrollAnchorsContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

// Narrow margins leave the score scales as wide as possible.
const styles = StyleSheet.create({
  content: { padding: SPACING.sm, paddingBottom: SPACING.lg, gap: SPACING.md },
});
