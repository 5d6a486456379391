import { changeBottleQuantity } from "@/store/bottles/bottle-thunks";
import { useSnackbar } from "./use-snackbar";
import { useWrite } from "./use-write";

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
