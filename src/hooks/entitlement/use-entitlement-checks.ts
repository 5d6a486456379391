import { millisecondsInMinute } from "date-fns/constants";
import { useEffect } from "react";
import { useServices } from "@/contexts/runtime-context";
import { useAppStateChange } from "@/hooks/use-app-state-change";
import { useAppDispatch } from "@/hooks/use-store";
import {
  checkEntitlement,
  evaluateEntitlement,
} from "@/store/entitlement/entitlement-thunks";

/** Checks the entitlement at launch, in the foreground, on reconnecting and on store events, and reads the clock each minute. */
export function useEntitlementChecks(): void {
  const dispatch = useAppDispatch();
  const { billing } = useServices();

  useEffect(() => {
    void dispatch(checkEntitlement());
    return billing.addChangeListener(() => void dispatch(checkEntitlement()));
  }, [billing, dispatch]);

  useEffect(() => {
    const intervalId = setInterval(
      () => dispatch(evaluateEntitlement()),
      millisecondsInMinute,
    );
    return () => clearInterval(intervalId);
  }, [dispatch]);

  useAppStateChange((status) => {
    if (status === "active") void dispatch(checkEntitlement());
  });
}
