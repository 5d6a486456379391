import { useSnackbar } from "@/contexts/snackbar-context";
import { useProGate } from "@/hooks/entitlement/use-pro-gate";
import type { WriteThunk } from "@/store/write-path";
import { useAppDispatch } from "./use-store";

/**
 * Returns runWrite, which resolves with whether the write committed and shows a failure in
 * a snackbar. A write that needs Pro opens the paywall, and runs again after a purchase.
 */
export function useWrite() {
  const dispatch = useAppDispatch();
  const requireAccess = useProGate();
  const showSnackbar = useSnackbar();

  return async function runWrite(write: WriteThunk): Promise<boolean> {
    let result = await dispatch(write);
    if (
      !result.ok &&
      result.reason === "pro-required" &&
      (await requireAccess())
    )
      result = await dispatch(write);
    if (!result.ok) showSnackbar(result.message);
    return result.ok;
  };
}
