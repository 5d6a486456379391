import { TextBadge } from "@/components/ui/TextBadge";
import { formatCount } from "@/lib/text";

export function QuantityBadge({
  quantity,
  isSmall,
}: {
  quantity: number;
  isSmall?: boolean;
}) {
  return (
    <TextBadge
      isSmall={isSmall}
      label={quantity === 0 ? "Finished" : formatCount(quantity, "bottle")}
    />
  );
}
