import { useEffect } from "react";
import { useServices } from "@/contexts/runtime-context";
import { useAppStateChange } from "@/hooks/use-app-state-change";
import { useAppDispatch } from "@/hooks/use-store";
import { checkEntitlement } from "@/store/entitlement/entitlement-thunks";

/** Checks the entitlement at launch, on return to the foreground and on store events. */
export function useEntitlementChecks(): void {
  const dispatch = useAppDispatch();
  const { billing } = useServices();

  useEffect(() => {
    void dispatch(checkEntitlement());
    return billing.addPurchaseListener(() => void dispatch(checkEntitlement()));
  }, [billing, dispatch]);

  useAppStateChange((status) => {
    if (status === "active") void dispatch(checkEntitlement());
  });
}
