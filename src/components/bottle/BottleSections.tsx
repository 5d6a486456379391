import { RelatedTastings } from "@/components/entry/RelatedTastings";
import { ContentScrollView } from "@/components/layout/ContentScrollView";
import { AppButton } from "@/components/ui/AppButton";
import { NotesCard } from "@/components/ui/NotesCard";
import { SummaryCard } from "@/components/ui/SummaryCard";
import { useQuantityDecrement } from "@/hooks/bottle/use-quantity-decrement";
import { useEntryNavigation } from "@/hooks/entry/use-entry-navigation";
import { useAppSelector } from "@/hooks/use-store";
import { CATEGORY_ICONS, CATEGORY_LABELS } from "@/lib/categories";
import { formatCalendarDate } from "@/lib/dates";
import { summarizeEntry } from "@/lib/drink/tasting";
import { joinParts } from "@/lib/text";
import type { Bottle } from "@/lib/types";
import { selectIsPro } from "@/store/entitlement/entitlement-selectors";
import { selectBottleEntries } from "@/store/entries/entries-slice";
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
        attributes={[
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
            isRepeatable
            mode="outlined"
            disabled={quantity === 0}
            onPress={() => decrementQuantity(bottle)}
          >
            −1 opened
          </AppButton>
        </>
      )}
      <NotesCard notes={bottle.notes} />
      <RelatedTastings
        title="Tastings"
        tastings={linkedEntries.map(summarizeEntry)}
      />
    </ContentScrollView>
  );
}
