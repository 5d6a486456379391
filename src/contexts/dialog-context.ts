import { createContext, useEffect } from "react";
import { useRequiredContext } from "./use-required-context";

/** Registers an open dialog, and returns the function that unregisters it. */
export const DialogRegistryContext = createContext<(() => () => void) | null>(
  null,
);

export function useDialogRegistration(): void {
  const registerDialog = useRequiredContext(
    DialogRegistryContext,
    "DialogRegistryContext",
  );
  useEffect(() => registerDialog(), [registerDialog]);
}
