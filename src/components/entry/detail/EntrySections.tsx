import { router } from "expo-router";
import { BottleLinkRow } from "@/components/bottle/BottleLinkRow";
import { EntryCollections } from "@/components/collection/EntryCollections";
import { RelatedTastings } from "@/components/entry/RelatedTastings";
import { ContentScrollView } from "@/components/layout/ContentScrollView";
import { ScoreBadge } from "@/components/score/ScoreBadge";
import { ScoreBars } from "@/components/score/ScoreBars";
import { NotesCard } from "@/components/ui/NotesCard";
import { SectionCard } from "@/components/ui/SectionCard";
import { SummaryCard } from "@/components/ui/SummaryCard";
import { useHistoryIndex } from "@/hooks/history/use-history-index";
import { useAppSelector } from "@/hooks/use-store";
import { CATEGORY_ICONS, CATEGORY_LABELS } from "@/lib/categories";
import { formatCalendarDate } from "@/lib/dates";
import { summarizeEntry } from "@/lib/drink/tasting";
import { findOtherTastings } from "@/lib/history/drink-tastings";
import { computeEntryScore } from "@/lib/scores";
import { joinParts } from "@/lib/text";
import type { Entry } from "@/lib/types";
import { selectBottleById } from "@/store/bottles/bottles-slice";
import { FlightItemList } from "./FlightItemList";
import { WordsCard } from "./WordsCard";

export function EntrySections({ entry }: { entry: Entry }) {
  const bottle = useAppSelector((state) =>
    selectBottleById(state, entry.bottleId),
  );
  const historyIndex = useHistoryIndex();
  const otherTastings = findOtherTastings(
    historyIndex,
    summarizeEntry(entry),
  ).map((tasting) => tasting.entry);
  return (
    <ContentScrollView>
      <SummaryCard
        name={entry.name}
        subtitle={joinParts([entry.producer, entry.year])}
        badge={
          <ScoreBadge
            label="Overall score"
            score={computeEntryScore(entry)}
            diameter={64}
          />
        }
        attributes={[
          {
            label: "Category",
            icon: CATEGORY_ICONS[entry.category],
            text: joinParts([
              CATEGORY_LABELS[entry.category],
              entry.isExample ? "Example" : null,
            ]),
          },
          {
            label: "Tasted on",
            icon: "calendar-outline",
            text: formatCalendarDate(entry.tastedOn),
          },
          { label: "Tasted for", icon: "party-popper", text: entry.occasion },
          {
            label: "Tasted at",
            icon: "map-marker-outline",
            text: entry.location,
          },
        ]}
      />
      {entry.category === "flight" ? (
        <FlightItemList items={entry.flightItems} />
      ) : (
        <SectionCard title="Scores">
          <ScoreBars scores={entry} />
        </SectionCard>
      )}
      <WordsCard title="Flavors" words={entry.flavors} />
      <NotesCard notes={entry.notes} />
      <WordsCard title="Tags" words={entry.tags} />
      <RelatedTastings
        title="Other tastings of this drink"
        entries={otherTastings}
      />
      {bottle && (
        <SectionCard title="From your cellar" isList>
          <BottleLinkRow
            bottle={bottle}
            trailingIcon="chevron-right"
            onPress={() => router.navigate(`/bottles/${bottle.id}`)}
          />
        </SectionCard>
      )}
      <EntryCollections entryId={entry.id} />
    </ContentScrollView>
  );
}
