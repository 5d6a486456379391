import { StyleSheet, View } from "react-native";
import { ScoreBadge } from "@/components/score/ScoreBadge";
import { ScoreBars } from "@/components/score/ScoreBars";
import { AppText, MutedText } from "@/components/ui/AppText";
import { ListRow } from "@/components/ui/ListRow";
import { SectionCard } from "@/components/ui/SectionCard";
import { TextBadge } from "@/components/ui/TextBadge";
import {
  computeOverallScore,
  findHighestItems,
  hasAnyScore,
} from "@/lib/scores";
import type { FlightItem } from "@/lib/types";
import { layout } from "@/styles/layout";
import { SPACING } from "@/styles/tokens";

export function FlightItemList({ items }: { items: FlightItem[] }) {
  if (items.length === 0) return null;
  const highestItems = findHighestItems(items);
  return (
    <SectionCard title="In this flight" isList>
      {items.map((item) => (
        <ListRow key={item.id}>
          <View testID="flight-item" style={styles.item}>
            <View style={layout.row}>
              <MutedText variant="titleLarge">{item.position}</MutedText>
              <View style={styles.title}>
                <AppText variant="titleMedium" style={styles.name}>
                  {item.name}
                </AppText>
                {highestItems.includes(item) && (
                  <TextBadge icon="trophy-outline" label="Highest" isSmall />
                )}
              </View>
              <ScoreBadge
                label={`Score of ${item.name}`}
                score={computeOverallScore(item)}
                diameter={36}
              />
            </View>
            {hasAnyScore(item) && <ScoreBars scores={item} />}
            {item.note !== "" && (
              <AppText selectable variant="bodyMedium">
                {item.note}
              </AppText>
            )}
          </View>
        </ListRow>
      ))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  item: { flex: 1, gap: SPACING.xs },
  title: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
  },
  name: { maxWidth: "100%" },
});
