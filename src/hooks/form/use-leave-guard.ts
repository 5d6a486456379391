import { useNavigation } from "expo-router";
import {
  usePreventRemove,
  type NavigationAction,
} from "expo-router/react-navigation";
import { useEffect, useState } from "react";

/** Holds back Cancel, the back gesture and system back while hasUnsavedChanges is true. */
export function useLeaveGuard(hasUnsavedChanges: boolean) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const [exit, setExit] = useState<{ navigate: () => void } | null>(null);

  usePreventRemove(hasUnsavedChanges && !exit, ({ data }) =>
    setBlockedAction(data.action),
  );

  // Navigation waits for the render that turns the guard off.
  useEffect(() => {
    exit?.navigate();
  }, [exit]);

  return {
    isBlocked: blockedAction !== null && !exit,
    isLeaving: exit !== null,
    cancelLeave: () => setBlockedAction(null),
    confirmLeave: () =>
      setExit({
        navigate: () => blockedAction && navigation.dispatch(blockedAction),
      }),
    leaveScreen: (navigate: () => void) => setExit({ navigate }),
  };
}
