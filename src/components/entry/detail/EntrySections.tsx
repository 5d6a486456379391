import { router } from "expo-router";
import { useHistoryIndex } from "@/hooks/use-history-index";
import { useAppSelector } from "@/hooks/use-store";
import { CATEGORY_ICONS, CATEGORY_LABELS } from "@/lib/categories";
import { formatCalendarDate } from "@/lib/dates";
import { findOtherTastings } from "@/lib/history/suggestions";
import { computeEntryScore } from "@/lib/scores";
import { joinParts } from "@/lib/text";
import type { Entry } from "@/lib/types";
import { selectBottleById } from "@/store/bottles/bottles-slice";
import { BottleLinkRow } from "../../bottle/BottleLinkRow";
import { EntryCollections } from "../../collection/EntryCollections";
import { ContentScrollView } from "../../ContentScrollView";
import { NotesCard } from "../../NotesCard";
import { ScoreBadge } from "../../ScoreBadge";
import { SectionCard } from "../../SectionCard";
import { SummaryCard } from "../../SummaryCard";
import { RelatedTastings } from "../RelatedTastings";
import { FlightItemList } from "./FlightItemList";
import { ScoreBars } from "./ScoreBars";
import { WordsCard } from "./WordsCard";

export function EntrySections({ entry }: { entry: Entry }) {
  const bottle = useAppSelector((state) =>
    selectBottleById(state, entry.bottleId),
  );
  const otherTastings = findOtherTastings(useHistoryIndex(), entry);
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
        facts={[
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
