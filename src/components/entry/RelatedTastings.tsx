import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { ScoreBadge } from "@/components/score/ScoreBadge";
import { AppText, MutedText } from "@/components/ui/AppText";
import { LabeledRow } from "@/components/ui/LabeledRow";
import { ListRow } from "@/components/ui/ListRow";
import { SectionCard } from "@/components/ui/SectionCard";
import { formatCalendarDate } from "@/lib/dates";
import { computeEntryScore } from "@/lib/scores";
import { joinParts } from "@/lib/text";
import type { Entry } from "@/lib/types";
import { layout } from "@/styles/layout";

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 25;

type RelatedTastingsProps = { title: string; entries: readonly Entry[] };

export function RelatedTastings({ title, entries }: RelatedTastingsProps) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (entries.length === 0) return null;
  return (
    <SectionCard title={title} isList>
      {entries.slice(0, rowCount).map((entry) => (
        <ListRow
          key={entry.id}
          testID="related-tasting"
          onPress={() => router.navigate(`/entries/${entry.id}`)}
        >
          <ScoreBadge score={computeEntryScore(entry)} diameter={36} />
          <View style={layout.fill}>
            <AppText variant="titleSmall">
              {formatCalendarDate(entry.tastedOn)}
            </AppText>
            <MutedText numberOfLines={1}>
              {joinParts([entry.year, entry.name])}
            </MutedText>
          </View>
        </ListRow>
      ))}
      {entries.length > rowCount && (
        <LabeledRow
          icon="chevron-down"
          title="Show more"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </SectionCard>
  );
}
