import { useIsFocused } from "expo-router";
import { useEffect, useRef, useState } from "react";
import { useServices } from "@/contexts/runtime-context";
import { useSnackbar } from "@/contexts/snackbar-context";
import { navigateBack } from "@/hooks/navigate-back";
import { useExclusiveTask } from "@/hooks/use-exclusive-task";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import type { Plan, PlanId } from "@/services/billing/billing-service";
import {
  selectIsPro,
  selectIsPurchasePending,
} from "@/store/entitlement/entitlement-selectors";
import {
  checkEntitlement,
  purchasePlan,
  restorePurchases,
  type BillingOutcome,
} from "@/store/entitlement/entitlement-thunks";
import type { AppThunk } from "@/store/thunk-context";
import { BILLING_MESSAGES } from "./billing-messages";

// The confirmation belongs to the screen that the resumed action opens.
const CONFIRMATION_DELAY_MS = 300;

/** The paywall's plans, and the outcome of its latest store request. */
export function usePaywall() {
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  const [plans, setPlans] = useState<Plan[] | null>(null);
  const [outcome, setOutcome] = useState<BillingOutcome | null>(null);
  const [retryCount, setRetryCount] = useState(0);
  const abortControllerRef = useRef<AbortController | null>(null);
  const { isRunning, runTask } = useExclusiveTask();
  const isPro = useAppSelector(selectIsPro);
  const isPending = useAppSelector(selectIsPurchasePending);
  const isFocused = useIsFocused();
  const { showSnackbar } = useSnackbar();

  // Pro can begin with a purchase, a restore, an approval or a check; each closes the paywall.
  useEffect(() => {
    if (!isPro || !isFocused) return;
    navigateBack();
    setTimeout(
      () => showSnackbar(BILLING_MESSAGES.active),
      CONFIRMATION_DELAY_MS,
    );
  }, [isFocused, isPro, showSnackbar]);

  useEffect(() => {
    billing.getPlans().then(setPlans, () => setOutcome("unreachable"));
    // A subscriber whose cache has expired is unlocked by this check, without a tap on Restore.
    void dispatch(checkEntitlement());
  }, [billing, dispatch, retryCount]);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function runRequest(createRequest: () => AppThunk<Promise<BillingOutcome>>) {
    return runTask(async () => {
      setOutcome(null);
      setOutcome(await dispatch(createRequest()));
    });
  }

  return {
    plans,
    // The store's state, not the latest request, says whether a purchase is still pending.
    outcome: outcome === "pending" ? null : outcome,
    isPending,
    isBusy: isRunning || (plans === null && outcome === null),
    startPurchase: (planId: PlanId) =>
      runRequest(() => {
        abortControllerRef.current = new AbortController();
        return purchasePlan(planId, abortControllerRef.current.signal);
      }),
    startRestore: () => runRequest(restorePurchases),
    reloadPlans() {
      setPlans(null);
      setOutcome(null);
      setRetryCount(retryCount + 1);
    },
  };
}
