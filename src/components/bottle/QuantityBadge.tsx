import { TextBadge } from "@/components/ui/TextBadge";
import { formatQuantity } from "@/lib/bottles";

export function QuantityBadge({
  quantity,
  isSmall,
}: {
  quantity: number;
  isSmall?: boolean;
}) {
  return <TextBadge isSmall={isSmall} label={formatQuantity(quantity)} />;
}
