import {
  createContext,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from "react";
import { AccessibilityInfo, Platform } from "react-native";
import { useServices } from "./runtime-context";
import { useRequiredContext } from "./use-required-context";

type SnackbarMessage = { id: string; text: string; onUndo?: () => void };

export const SnackbarMessageContext = createContext<SnackbarMessage | null>(
  null,
);
const SnackbarSetterContext = createContext<Dispatch<
  SetStateAction<SnackbarMessage | null>
> | null>(null);

/** Holds the message above the screens, so that it survives navigation. */
export function SnackbarProvider({ children }: PropsWithChildren) {
  const [message, setMessage] = useState<SnackbarMessage | null>(null);
  return (
    <SnackbarSetterContext value={setMessage}>
      <SnackbarMessageContext value={message}>
        {children}
      </SnackbarMessageContext>
    </SnackbarSetterContext>
  );
}

export function useSnackbarSetter() {
  return useRequiredContext(SnackbarSetterContext, "SnackbarSetterContext");
}

export function useSnackbar() {
  const setMessage = useSnackbarSetter();
  const { createId } = useServices();
  return function showSnackbar(text: string, onUndo?: () => void) {
    setMessage({ id: createId(), text, onUndo });
    // iOS has no live regions.
    if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(text);
  };
}
