import { useEffect, useState } from "react";

const HOLD_DURATION_MS = 1_200;

/** holdOrder keeps records in their current order for a moment, so that repeated taps reach the same row. */
export function useHeldOrder<Item extends { id: string }>(records: Item[]) {
  const [heldIndices, setHeldIndices] = useState<Map<string, number> | null>(
    null,
  );

  useEffect(() => {
    if (!heldIndices) return;
    const timeoutId = setTimeout(() => setHeldIndices(null), HOLD_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [heldIndices]);

  const getHeldIndex = ({ id }: Item) => heldIndices?.get(id) ?? records.length;
  return {
    orderedRecords: heldIndices
      ? [...records].sort(
          (left, right) => getHeldIndex(left) - getHeldIndex(right),
        )
      : records,
    holdOrder: () =>
      setHeldIndices(
        (indices) =>
          new Map(indices ?? records.map(({ id }, index) => [id, index])),
      ),
  };
}
