import { RelatedTastings } from "@/components/entry/RelatedTastings";
import { useCompleteHistoryIndex } from "@/hooks/history/use-history-index";
import type { Tasting } from "@/lib/drink/tasting";
import { findOtherTastings } from "@/lib/history/drink-tastings";

export function OtherTastings({ tasting }: { tasting: Tasting }) {
  const historyIndex = useCompleteHistoryIndex();
  return (
    historyIndex && (
      <RelatedTastings
        title="Other tastings of this drink"
        tastings={findOtherTastings(historyIndex, tasting)}
      />
    )
  );
}
