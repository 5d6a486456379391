import { useSnackbar } from "@/contexts/snackbar-context";
import { useWrite } from "@/hooks/use-write";
import { changeBottleQuantity } from "@/store/bottles/bottle-thunks";

/** Returns the "−1 opened" action, which offers Undo. */
export function useQuantityDecrement() {
  const runWrite = useWrite();
  const showSnackbar = useSnackbar();
  return async function decrementQuantity(bottleId: string) {
    if (!(await runWrite(changeBottleQuantity(bottleId, -1)))) return;
    showSnackbar(
      "Opened one bottle",
      () => void runWrite(changeBottleQuantity(bottleId, 1)),
    );
  };
}
