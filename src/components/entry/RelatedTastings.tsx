import { useState } from "react";
import { View } from "react-native";
import { ScoreBadge } from "@/components/score/ScoreBadge";
import { AppText, MutedText } from "@/components/ui/AppText";
import { LabeledRow } from "@/components/ui/LabeledRow";
import { ListRow } from "@/components/ui/ListRow";
import { ListSummary } from "@/components/ui/ListSummary";
import { SectionCard } from "@/components/ui/SectionCard";
import { openTasting } from "@/hooks/entry/open-tasting";
import { formatCalendarDate } from "@/lib/dates";
import type { Tasting } from "@/lib/drink/tasting";
import { summarizeScores } from "@/lib/scores";
import { joinParts } from "@/lib/text";
import { layout } from "@/styles/layout";

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 25;

export function RelatedTastings({
  title,
  tastings,
}: {
  title: string;
  tastings: Tasting[];
}) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (tastings.length === 0) return null;

  return (
    <SectionCard title={title} isList>
      <ListSummary text={summarizeScores(tastings.map(({ score }) => score))} />
      {tastings.slice(0, rowCount).map((tasting) => (
        <ListRow
          key={tasting.id}
          testID="related-tasting"
          onPress={() => openTasting(tasting)}
        >
          <ScoreBadge score={tasting.score} diameter={36} />
          <View style={layout.fill}>
            <AppText variant="titleSmall">
              {formatCalendarDate(tasting.entry.tastedOn)}
            </AppText>
            <MutedText numberOfLines={1}>
              {joinParts([tasting.year, tasting.entry.name])}
            </MutedText>
          </View>
        </ListRow>
      ))}
      {tastings.length > rowCount && (
        <LabeledRow
          icon="chevron-down"
          title="Show more"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </SectionCard>
  );
}
