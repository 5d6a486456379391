import { usePreventRemove } from "expo-router/react-navigation";
import { useState } from "react";
import { useServices } from "@/contexts/runtime-context";
import { useProGate } from "@/hooks/entitlement/use-pro-gate";
import { useExclusiveTask } from "@/hooks/use-exclusive-task";
import { useAppSelector, useAppStore } from "@/hooks/use-store";
import { useWrite } from "@/hooks/use-write";
import { describeAdditions } from "@/lib/import/describe-plan";
import { limitPlan, type CsvImportPlan } from "@/lib/import/import-plan";
import type { JournalRecords } from "@/lib/types";
import {
  selectFreeEntryCount,
  selectImportPaywallReason,
} from "@/store/entitlement/entitlement-selectors";
import { importRecords, undoImport } from "@/store/import/import-thunks";
import { selectJournalRecords } from "@/store/journal/journal-selectors";

/** Stores fullPlan, or after a closed paywall the part of it that is free, and offers Undo. */
export function useImport(
  fullPlan: CsvImportPlan | null,
  onProgress: (fraction: number) => void,
) {
  const store = useAppStore();
  const runWrite = useWrite();
  const requireAccess = useProGate();
  const { playHaptic } = useServices();
  const { isRunning, runTask } = useExclusiveTask();
  const freeEntryCount = useAppSelector(selectFreeEntryCount);
  const paywallReason = useAppSelector((state) =>
    fullPlan ? selectImportPaywallReason(state, fullPlan) : undefined,
  );
  const [hasDeclinedPro, setHasDeclinedPro] = useState(false);
  const [completedImport, setCompletedImport] = useState<{
    plan: CsvImportPlan;
    records: JournalRecords;
  }>();
  // Leaving would not stop the transaction, and would lose its result and Undo.
  usePreventRemove(isRunning, () => {});

  const isLimited = hasDeclinedPro && paywallReason !== undefined;
  const plan =
    fullPlan && isLimited ? limitPlan(fullPlan, freeEntryCount) : fullPlan;

  async function storePlan() {
    if (!plan) return;
    onProgress(0);
    if (paywallReason && !isLimited && !(await requireAccess(paywallReason)))
      return setHasDeclinedPro(true);
    if (!(await runWrite(importRecords(plan, onProgress)))) return;
    playHaptic("save");
    setCompletedImport({
      plan,
      records: selectJournalRecords(store.getState()),
    });
  }

  async function removeImport() {
    if (!completedImport) return;
    const confirmation = `Removed the imported ${describeAdditions(completedImport.plan)}`;
    if (
      await runWrite(
        undoImport(completedImport.plan, completedImport.records),
        confirmation,
      )
    )
      setCompletedImport(undefined);
  }

  return {
    plan,
    /** Set while plan is the free part of fullPlan. */
    limitReason: isLimited ? paywallReason : undefined,
    completedPlan: completedImport?.plan,
    isRunning,
    startImport: () => runTask(storePlan),
    startUndo: () => runTask(removeImport),
  };
}
