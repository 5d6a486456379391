import { useEffect } from "react";
import { checkEntitlement } from "@/store/entitlement/entitlement-thunks";
import { useAppStateChange } from "./use-app-state-change";
import { useServices } from "./use-services";
import { useAppDispatch } from "./use-store";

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
