import { AccessibilityInfo, type View } from "react-native";

export type ScreenReaderService = {
  announceMessage(message: string): void;
  focusView(view: View): void;
};

export const deviceScreenReader: ScreenReaderService = {
  // Without queue, iOS reads only the last of several validation errors.
  announceMessage: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {
      queue: true,
    }),
  focusView: (view) => AccessibilityInfo.sendAccessibilityEvent(view, "focus"),
};
