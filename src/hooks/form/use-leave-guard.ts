import { useNavigation } from "expo-router";
import {
  usePreventRemove,
  type NavigationAction,
} from "expo-router/react-navigation";
import { useEffect, useState } from "react";

/** Blocks Cancel, the back gesture and system back while hasUnsavedChanges is true. */
export function useLeaveGuard(hasUnsavedChanges: boolean) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const [allowedNavigation, setAllowedNavigation] = useState<{
    navigate: () => void;
  } | null>(null);
  const isLeaving = allowedNavigation !== null;

  usePreventRemove(hasUnsavedChanges && !isLeaving, ({ data }) =>
    setBlockedAction(data.action),
  );

  // Navigation waits for the render that turns the guard off.
  useEffect(() => {
    allowedNavigation?.navigate();
  }, [allowedNavigation]);

  const leaveScreen = (navigate: () => void) =>
    setAllowedNavigation({ navigate });

  return {
    isBlocked: blockedAction !== null && !isLeaving,
    isLeaving,
    cancelLeave: () => setBlockedAction(null),
    confirmLeave: () =>
      leaveScreen(() => blockedAction && navigation.dispatch(blockedAction)),
    leaveScreen,
  };
}
