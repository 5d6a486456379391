import { waitForTimeout } from "./timers";

/** Calls processBatch for each slice of items, yielding to the event loop before each. */
export async function processInBatches<Item>(
  items: readonly Item[],
  batchSize: number,
  processBatch: (batch: Item[]) => void | Promise<void>,
): Promise<void> {
  for (let start = 0; start < items.length; start += batchSize) {
    await waitForTimeout(0);
    await processBatch(items.slice(start, start + batchSize));
  }
}
