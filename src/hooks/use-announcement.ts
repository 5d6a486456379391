import { useEffect } from "react";
import { useServices } from "@/contexts/runtime-context";

/** Has the screen reader say message once; iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  const { screenReader } = useServices();

  useEffect(() => {
    if (message) screenReader.announceMessage(message);
  }, [message, screenReader]);
}
