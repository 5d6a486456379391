import {
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics";

const HAPTICS = {
  score: () => selectionAsync(),
  save: () => notificationAsync(NotificationFeedbackType.Success),
  delete: () => notificationAsync(NotificationFeedbackType.Warning),
};

/** A rejection is ignored: it means only that the device cannot vibrate. */
export function playHaptic(name: keyof typeof HAPTICS): void {
  void Promise.allSettled([HAPTICS[name]()]);
}
