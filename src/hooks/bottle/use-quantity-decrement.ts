import { clsx } from "clsx";
import { useEffect, useRef } from "react";
import { useSnackbar, useSnackbarMessage } from "@/contexts/snackbar-context";
import { useAppStore } from "@/hooks/use-store";
import { useWrite } from "@/hooks/use-write";
import { quoteName } from "@/lib/text";
import type { Bottle } from "@/lib/types";
import { changeBottleQuantity } from "@/store/bottles/bottle-thunks";
import { selectBottleById } from "@/store/bottles/bottles-slice";

/** Returns the "−1 opened" action. One Undo restores every bottle of a run of taps on one record. */
export function useQuantityDecrement() {
  const store = useAppStore();
  const runWrite = useWrite();
  const { showSnackbar } = useSnackbar();
  const message = useSnackbarMessage();
  const visibleTopic = message?.topic;
  const runRef = useRef<{ bottleId: string; initialQuantity: number }>(null);

  // A run ends with its snackbar.
  useEffect(() => {
    if (visibleTopic !== runRef.current?.bottleId) runRef.current = null;
  }, [visibleTopic]);

  return async function decrementQuantity({ id, name, vintage }: Bottle) {
    const readQuantity = () =>
      selectBottleById(store.getState(), id)?.quantity ?? 0;
    const run =
      runRef.current?.bottleId === id
        ? runRef.current
        : { bottleId: id, initialQuantity: readQuantity() };
    runRef.current = run;
    if (!(await runWrite(changeBottleQuantity(id, -1)))) return;

    const openedCount = run.initialQuantity - readQuantity();
    showSnackbar(clsx(`Opened ${openedCount} of ${quoteName(name)}`, vintage), {
      topic: id,
      onUndo: () => void runWrite(changeBottleQuantity(id, openedCount)),
    });
  };
}
