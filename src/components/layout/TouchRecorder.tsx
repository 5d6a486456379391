import type { PropsWithChildren } from "react";
import { View, type GestureResponderEvent } from "react-native";
import { tapFilter } from "@/lib/tap-filter";
import { layout } from "@/styles/layout";

function recordTouchStart({ nativeEvent }: GestureResponderEvent) {
  const { timestamp, pageX, pageY } = nativeEvent;
  // The event's own time, because JavaScript can be busy rendering the first tap's result.
  tapFilter.startTouch({ timeMs: timestamp, x: pageX, y: pageY });
  // Becoming the responder would stop the scroll views below it on iOS.
  return false;
}

/** Passes every touch in the app to tapFilter. */
export function TouchRecorder({ children }: PropsWithChildren) {
  return (
    <View
      style={layout.fill}
      onStartShouldSetResponderCapture={recordTouchStart}
    >
      {children}
    </View>
  );
}
