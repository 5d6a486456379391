import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";

/** After freezeOrder, the records keep their indices until the screen loses focus. */
export function useStableOrder<Item extends { id: string }>(records: Item[]) {
  const [frozenIndices, setFrozenIndices] = useState<Map<
    string,
    number
  > | null>(null);
  useFocusEffect(useCallback(() => () => setFrozenIndices(null), []));
  const getFrozenIndex = ({ id }: Item) =>
    frozenIndices?.get(id) ?? records.length;

  return {
    orderedRecords: frozenIndices
      ? [...records].sort(
          (left, right) => getFrozenIndex(left) - getFrozenIndex(right),
        )
      : records,
    freezeOrder: () =>
      setFrozenIndices(
        (indices) =>
          indices ?? new Map(records.map(({ id }, index) => [id, index])),
      ),
  };
}
