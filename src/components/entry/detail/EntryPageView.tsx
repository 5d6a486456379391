import { router } from "expo-router";
import { useEffect } from "react";
import { ScrollView, View } from "react-native";
import { BottleLinkRow } from "@/components/bottle/BottleLinkRow";
import { EntryCollections } from "@/components/collection/EntryCollections";
import { GlassRanking } from "@/components/flight/GlassRanking";
import { ScoreBadge } from "@/components/score/ScoreBadge";
import { ScoreBars } from "@/components/score/ScoreBars";
import { AppText } from "@/components/ui/AppText";
import { RecordHeading } from "@/components/ui/RecordHeading";
import { SectionCard } from "@/components/ui/SectionCard";
import {
  ScrollAnchorsContext,
  useScrollAnchors,
} from "@/contexts/scroll-anchors-context";
import { useAppSelector } from "@/hooks/use-store";
import { createStylesHook } from "@/hooks/use-theme-tokens";
import { describeCategory } from "@/lib/categories";
import { formatCalendarDate } from "@/lib/dates";
import { summarizeEntry } from "@/lib/drink/tasting";
import type { Entry } from "@/lib/types";
import { selectBottleById } from "@/store/bottles/bottles-slice";
import { layout } from "@/styles/layout";
import { SPACING } from "@/styles/tokens";
import { AttributeLine, listDrinkAttributes } from "./AttributeLine";
import { OtherTastings } from "./OtherTastings";
import { WordFilterChips } from "./WordFilterChips";

/** The journal page of an entry, and below it the records that relate to it. */
export function EntryPageView({
  entry,
  glassId,
}: {
  entry: Entry;
  glassId?: string;
}) {
  const styles = useStyles();
  const anchors = useScrollAnchors();
  const bottle = useAppSelector((state) =>
    selectBottleById(state, entry.bottleId),
  );
  const { setScrollView, setContentView, scrollToAnchor } = anchors;

  useEffect(() => {
    if (glassId) scrollToAnchor(glassId);
  }, [glassId, scrollToAnchor]);

  const tasting = summarizeEntry(entry);

  return (
    <ScrollView ref={setScrollView}>
      <View ref={setContentView} collapsable={false} style={styles.page}>
        <View>
          <RecordHeading
            name={entry.name}
            badge={
              <ScoreBadge
                label="Overall score"
                score={tasting.score}
                diameter={64}
              />
            }
          />
          <AttributeLine
            attributes={[
              ...listDrinkAttributes(entry),
              { text: describeCategory(entry) },
              { text: formatCalendarDate(entry.tastedOn) },
              { text: entry.occasion, filterField: "occasion" },
              { text: entry.location, filterField: "location" },
              { text: entry.isExample ? "Example" : null },
            ]}
          />
        </View>
        {entry.category === "flight" ? (
          <ScrollAnchorsContext value={anchors}>
            <GlassRanking entry={entry} initialGlassId={glassId} />
          </ScrollAnchorsContext>
        ) : (
          <ScoreBars drink={entry} />
        )}
        {entry.notes !== "" && (
          <AppText selectable variant="bodyLarge">
            {entry.notes}
          </AppText>
        )}
        <WordFilterChips
          field="flavors"
          title="Flavors"
          words={entry.flavors}
        />
        <WordFilterChips field="tags" title="Tags" words={entry.tags} />
      </View>
      <View style={layout.screenContent}>
        <OtherTastings tasting={tasting} />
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
      </View>
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  page: {
    padding: SPACING.lg,
    gap: SPACING.lg,
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
}));
