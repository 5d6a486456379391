import { router, useFocusEffect } from "expo-router";
import { useCallback, useRef } from "react";
import { Keyboard } from "react-native";
import { useAppStore } from "@/hooks/use-store";
import type { PaywallReason } from "@/lib/entitlement";
import { selectIsPro } from "@/store/entitlement/entitlement-selectors";
import { evaluateEntitlement } from "@/store/entitlement/entitlement-thunks";

/**
 * Returns requireAccess, which resolves with whether the user may continue.
 * Without access it opens the paywall, and resolves when the calling screen
 * regains focus, however the paywall was closed.
 */
export function useProGate() {
  const store = useAppStore();
  const resolveReturnRef = useRef<(() => void) | null>(null);

  useFocusEffect(useCallback(() => resolveReturnRef.current?.(), []));

  return async function requireAccess(
    reason: PaywallReason,
    selectHasAccess = selectIsPro,
  ): Promise<boolean> {
    store.dispatch(evaluateEntitlement());
    if (selectHasAccess(store.getState())) return true;
    await new Promise<void>((resolve) => {
      resolveReturnRef.current = resolve;
      Keyboard.dismiss();
      router.navigate({ pathname: "/paywall", params: { reason } });
    });
    return selectHasAccess(store.getState());
  };
}
