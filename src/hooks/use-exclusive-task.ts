import { useRef, useState } from "react";

/** Runs one asynchronous task at a time and ignores calls made meanwhile, such as a double tap. */
export function useExclusiveTask() {
  const [isRunning, setIsRunning] = useState(false);
  // State alone would admit a second call made before the next render.
  const isRunningRef = useRef(false);

  function updateIsRunning(value: boolean) {
    isRunningRef.current = value;
    setIsRunning(value);
  }

  async function runTask(task: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) return;
    updateIsRunning(true);
    await task().finally(() => updateIsRunning(false));
  }

  return { isRunning, runTask };
}
