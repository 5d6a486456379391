import { LabeledRow } from "@/components/ui/LabeledRow";
import { SectionCard } from "@/components/ui/SectionCard";
import { useServices } from "@/contexts/runtime-context";
import { useSnackbar } from "@/contexts/snackbar-context";
import { BILLING_MESSAGES } from "@/hooks/entitlement/billing-messages";
import { useProGate } from "@/hooks/entitlement/use-pro-gate";
import { useExclusiveTask } from "@/hooks/use-exclusive-task";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { formatEntryUsage } from "@/lib/entitlement";
import {
  selectIsPurchasePending,
  selectProStatus,
  selectSubscriptionNotice,
} from "@/store/entitlement/entitlement-selectors";
import { restorePurchases } from "@/store/entitlement/entitlement-thunks";
import { selectOwnEntryCount } from "@/store/entries/entry-selectors";

export function SubscriptionSection() {
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  const proStatus = useAppSelector(selectProStatus);
  const isPending = useAppSelector(selectIsPurchasePending);
  const notice = useAppSelector(selectSubscriptionNotice);
  const ownEntryCount = useAppSelector(selectOwnEntryCount);
  const requireAccess = useProGate();
  const { showSnackbar } = useSnackbar();
  const { isRunning, runTask } = useExclusiveTask();

  function startRestore() {
    return runTask(async () =>
      showSnackbar(BILLING_MESSAGES[await dispatch(restorePurchases())]),
    );
  }

  function openManagement() {
    return billing
      .openSubscriptionManagement()
      .catch(() => showSnackbar(BILLING_MESSAGES.unreachable));
  }

  return (
    <SectionCard title="Subscription" isList>
      {proStatus === "active" ? (
        <LabeledRow
          icon="check-decagram"
          title="Palatebook Pro"
          description="Active"
        />
      ) : (
        <LabeledRow
          icon="star-outline"
          title="Free plan"
          description={
            isPending
              ? BILLING_MESSAGES.pending
              : (notice ?? `${formatEntryUsage(ownEntryCount)} used`)
          }
          trailingIcon="chevron-right"
          onPress={() => requireAccess("entryLimit")}
        />
      )}
      <LabeledRow
        icon="restore"
        title="Restore purchases"
        description={isRunning ? "Contacting the store…" : undefined}
        disabled={isRunning}
        onPress={startRestore}
      />
      <LabeledRow
        icon="credit-card-outline"
        title="Manage subscription"
        trailingIcon="open-in-new"
        onPress={openManagement}
      />
    </SectionCard>
  );
}
