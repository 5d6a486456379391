import { router } from "expo-router";
import { useState } from "react";
import { RecordList } from "@/components/layout/RecordList";
import { ProListScreen } from "@/components/paywall/ProListScreen";
import { ListSummary } from "@/components/ui/ListSummary";
import { SearchInput } from "@/components/ui/SearchInput";
import { useQuantityDecrement } from "@/hooks/bottle/use-quantity-decrement";
import { useStableOrder } from "@/hooks/bottle/use-stable-order";
import { useAppSelector } from "@/hooks/use-store";
import { filterBottles, summarizeBottles } from "@/lib/bottles";
import type { Bottle } from "@/lib/types";
import {
  selectBottles,
  selectLastAddedBottleId,
} from "@/store/bottles/bottles-slice";
import { selectIsPro } from "@/store/entitlement/entitlement-selectors";
import { CellarBottleRow } from "./CellarBottleRow";

const PREVIEW = {
  title: "Know what’s in your cellar",
  reason: "cellar" as const,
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
  const storedBottles = useAppSelector(selectBottles);
  const lastAddedId = useAppSelector(selectLastAddedBottleId);
  const { orderedRecords, freezeOrder } = useStableOrder(storedBottles);
  const decrementQuantity = useQuantityDecrement();
  const [filter, setFilter] = useState({ query: "", lastAddedId });
  // A query typed before the latest bottle was added could hide that bottle.
  const query = filter.lastAddedId === lastAddedId ? filter.query : "";
  const bottles = filterBottles(orderedRecords, query);

  function handleDecrement(bottle: Bottle) {
    // A finished bottle would move to the end, and the next tap would reach another bottle.
    freezeOrder();
    void decrementQuantity(bottle);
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
      isEmpty={storedBottles.length === 0}
    >
      <SearchInput
        label="Filter bottles"
        query={query}
        onChange={(text) => setFilter({ query: text, lastAddedId })}
      />
      <ListSummary text={summarizeBottles(bottles)} />
      <RecordList
        data={bottles}
        scrollResetKey={query}
        revealedId={lastAddedId}
        renderItem={({ item }) => (
          <CellarBottleRow
            bottle={item}
            onDecrement={isPro ? handleDecrement : undefined}
          />
        )}
      />
    </ProListScreen>
  );
}
