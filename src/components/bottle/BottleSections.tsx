import { useEntryNavigation } from "@/hooks/use-entry-navigation";
import { useQuantityDecrement } from "@/hooks/use-quantity-decrement";
import { useAppSelector } from "@/hooks/use-store";
import { CATEGORY_ICONS, CATEGORY_LABELS } from "@/lib/categories";
import { formatCalendarDate } from "@/lib/dates";
import { joinParts } from "@/lib/text";
import type { Bottle } from "@/lib/types";
import { selectIsPro } from "@/store/entitlement/entitlement-slice";
import { selectBottleEntries } from "@/store/entries/entries-slice";
import { AppButton } from "../AppButton";
import { ContentScrollView } from "../ContentScrollView";
import { RelatedTastings } from "../entry/RelatedTastings";
import { NotesCard } from "../NotesCard";
import { SummaryCard } from "../SummaryCard";
import { QuantityBadge } from "./QuantityBadge";

export function BottleSections({ bottle }: { bottle: Bottle }) {
  const { id, category, quantity, acquiredOn } = bottle;
  const isPro = useAppSelector(selectIsPro);
  const linkedEntries = useAppSelector((state) =>
    selectBottleEntries(state, id),
  );
  const { openNewEntry } = useEntryNavigation();
  const decrementQuantity = useQuantityDecrement();
  return (
    <ContentScrollView>
      <SummaryCard
        name={bottle.name}
        subtitle={joinParts([bottle.producer, bottle.vintage])}
        badge={<QuantityBadge quantity={quantity} />}
        facts={[
          {
            label: "Category",
            icon: CATEGORY_ICONS[category],
            text: CATEGORY_LABELS[category],
          },
          {
            label: "Kept at",
            icon: "map-marker-outline",
            text: bottle.location,
          },
          {
            label: "Date",
            icon: "calendar-outline",
            text: acquiredOn && `Acquired ${formatCalendarDate(acquiredOn)}`,
          },
        ]}
      />
      {isPro && (
        <>
          <AppButton
            mode="contained"
            onPress={() => openNewEntry({ bottleId: id })}
          >
            Log tasting from bottle
          </AppButton>
          <AppButton
            mode="outlined"
            disabled={quantity === 0}
            onPress={() => decrementQuantity(id)}
          >
            −1 opened
          </AppButton>
        </>
      )}
      <NotesCard notes={bottle.notes} />
      <RelatedTastings title="Tastings" entries={linkedEntries} />
    </ContentScrollView>
  );
}
