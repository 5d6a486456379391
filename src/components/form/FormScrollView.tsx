import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import {
  ScrollAnchorsContext,
  type ScrollAnchors,
} from "@/contexts/scroll-anchors-context";
import { tapFilter } from "@/lib/tap-filter";
import { layout } from "@/styles/layout";

const FOOTER_HEIGHT = 64;
const SUGGESTIONS_HEIGHT = 208;
// The appbar, one field, the footer and a small phone's keyboard.
const RESERVED_HEIGHT = 470;

type FormScrollViewProps = { anchors: ScrollAnchors; children: ReactNode };

/** Keeps the focused field, and the suggestions under it, above the keyboard and the footer. */
export function FormScrollView({ anchors, children }: FormScrollViewProps) {
  const { height } = useWindowDimensions();
  const { setScrollView, setContentView } = anchors;
  const suggestionsHeight = Math.max(
    0,
    Math.min(SUGGESTIONS_HEIGHT, height - RESERVED_HEIGHT),
  );
  return (
    <KeyboardAwareScrollView
      ref={setScrollView}
      testID="form-scroll-view"
      bottomOffset={FOOTER_HEIGHT + suggestionsHeight}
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
        style={layout.screenContent}
      >
        <ScrollAnchorsContext value={anchors}>{children}</ScrollAnchorsContext>
      </View>
    </KeyboardAwareScrollView>
  );
}
