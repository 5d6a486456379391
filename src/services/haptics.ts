import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from "expo-haptics";
import { Platform } from "react-native";

const HAPTICS = {
  // On Android selectionAsync vibrates for 50 ms, which is continuous during a drag.
  score: () =>
    Platform.OS === "android"
      ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick)
      : selectionAsync(),
  save: () => notificationAsync(NotificationFeedbackType.Success),
  delete: () => notificationAsync(NotificationFeedbackType.Warning),
};

export type HapticName = keyof typeof HAPTICS;

/** A rejection is ignored: it means only that the device cannot vibrate. */
export function playDeviceHaptic(name: HapticName): void {
  void Promise.allSettled([HAPTICS[name]()]);
}
