import { useSnackbar } from "@/contexts/snackbar-context";
import { useProGate } from "@/hooks/entitlement/use-pro-gate";
import type { WriteThunk } from "@/store/write-path";
import { useAppDispatch } from "./use-store";

const FAILURE_TOPIC = "write-failure";

/**
 * Returns runWrite, which resolves with whether the write committed and shows a failure in
 * a snackbar. A write that needs Pro opens the paywall, and runs again after a purchase.
 */
export function useWrite() {
  const dispatch = useAppDispatch();
  const requireAccess = useProGate();
  const { showSnackbar, dismissSnackbar } = useSnackbar();

  return async function runWrite(
    writeThunk: WriteThunk,
    confirmation?: string,
  ): Promise<boolean> {
    let result = await dispatch(writeThunk);
    if (
      !result.ok &&
      result.paywallReason &&
      (await requireAccess(result.paywallReason))
    )
      result = await dispatch(writeThunk);

    if (!result.ok) showSnackbar(result.message, { topic: FAILURE_TOPIC });
    else if (confirmation) showSnackbar(confirmation);
    else dismissSnackbar(FAILURE_TOPIC);
    return result.ok;
  };
}
