import {
  createContext,
  use,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from "react";
import { useServices } from "./runtime-context";
import { useRequiredContext } from "./use-required-context";

export type SnackbarOptions = {
  onUndo?: () => void;
  /** Names the message's cause, so that dismissSnackbar can remove it when the cause ends. */
  topic?: string;
  /** Keeps the message through one navigation. By default it ends with its screen. */
  isForNextScreen?: boolean;
};

export type SnackbarMessage = SnackbarOptions & { id: string; text: string };

const SnackbarMessageContext = createContext<SnackbarMessage | null>(null);
const SnackbarSetterContext = createContext<Dispatch<
  SetStateAction<SnackbarMessage | null>
> | null>(null);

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

export function useSnackbarMessage(): SnackbarMessage | null {
  return use(SnackbarMessageContext);
}

export function useSnackbarSetter() {
  return useRequiredContext(SnackbarSetterContext, "SnackbarSetterContext");
}

export function useSnackbar() {
  const setMessage = useSnackbarSetter();
  const { createId, screenReader } = useServices();

  return {
    showSnackbar(text: string, options?: SnackbarOptions) {
      setMessage({ id: createId(), text, ...options });
      screenReader.announceMessage(text);
    },
    dismissSnackbar(topic: string) {
      setMessage((message) => (message?.topic === topic ? null : message));
    },
  };
}
