import { AppButton } from "@/components/ui/AppButton";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import type { ListOrder } from "@/lib/search/list-rows";
import { orderToggled, selectListOrder } from "@/store/filters/filters-slice";

const ORDER_LABELS: Record<ListOrder, string> = {
  newest: "Sort: Newest",
  highest: "Sort: Highest",
};

export function ListOrderButton() {
  const dispatch = useAppDispatch();
  const order = useAppSelector(selectListOrder);
  return (
    <AppButton icon="sort" onPress={() => dispatch(orderToggled())}>
      {ORDER_LABELS[order]}
    </AppButton>
  );
}
