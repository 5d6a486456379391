import { router } from "expo-router";
import { ProListScreen } from "@/components/paywall/ProListScreen";
import { useQuantityDecrement } from "@/hooks/bottle/use-quantity-decrement";
import { useHeldOrder } from "@/hooks/bottle/use-stable-order";
import { useAppSelector } from "@/hooks/use-store";
import { selectBottles } from "@/store/bottles/bottles-slice";
import { selectIsPro } from "@/store/entitlement/entitlement-slice";
import { CellarBottleRow } from "./CellarBottleRow";

const PREVIEW = {
  title: "Know what’s in your cellar",
  message: "The cellar is part of Palatebook Pro.",
  features: [
    {
      icon: "bottle-wine-outline",
      title: "List your bottles and where they are",
    },
    { icon: "minus-circle-outline", title: "Count one down as you open it" },
    { icon: "link-variant", title: "See every tasting of a bottle" },
  ],
};

const EMPTY_VIEW = {
  icon: "bottle-wine-outline",
  title: "Your cellar is empty.",
  message: "Add the bottles you own and count them down as you open them.",
};

export function BottleListScreen() {
  const isPro = useAppSelector(selectIsPro);
  const { orderedRecords: bottles, holdOrder } = useHeldOrder(
    useAppSelector(selectBottles),
  );
  const decrementQuantity = useQuantityDecrement();

  function handleDecrement(bottleId: string) {
    // A finished bottle moves to the end, which would put another bottle's button under the finger.
    holdOrder();
    void decrementQuantity(bottleId);
  }

  return (
    <ProListScreen
      isTab
      title="Cellar"
      preview={PREVIEW}
      emptyView={EMPTY_VIEW}
      addLabel="Add bottle"
      addFirstLabel="Add your first bottle"
      onAdd={() => router.navigate("/bottles/new")}
      records={bottles}
      renderItem={({ item }) => (
        <CellarBottleRow
          bottle={item}
          onDecrement={isPro ? handleDecrement : undefined}
        />
      )}
    />
  );
}
