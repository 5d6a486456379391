import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { ScoreBadge } from "@/components/score/ScoreBadge";
import { HighlightedText } from "@/components/search/HighlightedText";
import { AppIcon } from "@/components/ui/AppIcon";
import { AppText, MutedText } from "@/components/ui/AppText";
import { ListRow, type ListRowProps } from "@/components/ui/ListRow";
import { TextBadge } from "@/components/ui/TextBadge";
import { useThemeTokens } from "@/hooks/use-theme-tokens";
import { CATEGORY_ICONS, CATEGORY_LABELS } from "@/lib/categories";
import { formatCalendarDate } from "@/lib/dates";
import { computeEntryScore, describeScore } from "@/lib/scores";
import { findFieldMatches, type SearchField } from "@/lib/search/entry-search";
import { listMatchLines } from "@/lib/search/match-lines";
import { joinParts } from "@/lib/text";
import type { Entry } from "@/lib/types";
import { layout } from "@/styles/layout";
import { SPACING } from "@/styles/tokens";

type EntryRowProps = Pick<ListRowProps, "disabled" | "trailingActions"> & {
  entry: Entry;
  searchTerms?: string[];
  onOpen?: () => void;
};

export function EntryRow({
  entry,
  searchTerms,
  onOpen,
  ...props
}: EntryRowProps) {
  const { colors } = useThemeTokens();
  const { name, producer, year, category, tags, isExample } = entry;
  const score = computeEntryScore(entry);
  const date = formatCalendarDate(entry.tastedOn);
  const matches = searchTerms ? findFieldMatches(entry, searchTerms) : [];
  const matchLines = listMatchLines(matches);
  const labelParts = [
    name,
    isExample && "Example",
    CATEGORY_LABELS[category],
    producer,
    year,
    describeScore(score),
    date,
    ...tags,
    ...matchLines.map(({ label, text }) => `${label}: ${text}`),
  ];

  function getRanges(field: SearchField) {
    return matches.find((match) => match.field === field)?.ranges ?? [];
  }

  function openEntry() {
    onOpen?.();
    router.navigate(`/entries/${entry.id}`);
  }

  return (
    <ListRow
      testID="entry-row"
      aria-label={labelParts.filter(Boolean).join(", ")}
      onPress={openEntry}
      {...props}
    >
      <View style={styles.badge}>
        <ScoreBadge score={score} />
      </View>
      <View style={styles.lines}>
        <View style={layout.row}>
          <AppText variant="titleMedium" numberOfLines={1} style={layout.fill}>
            <HighlightedText text={name} ranges={getRanges("name")} />
          </AppText>
          {isExample && <TextBadge label="Example" isSmall />}
        </View>
        <View style={styles.producerLine}>
          <AppIcon
            name={CATEGORY_ICONS[category]}
            size={16}
            color={colors.primary}
          />
          <MutedText numberOfLines={1} style={layout.shrink}>
            <HighlightedText
              text={producer ?? CATEGORY_LABELS[category]}
              ranges={getRanges("producer")}
            />
          </MutedText>
          {year !== null && (
            <MutedText style={styles.fixedText}>· {year}</MutedText>
          )}
        </View>
        {matchLines.map(({ label, ...excerpt }, index) => (
          <AppText key={index} variant="bodyMedium" numberOfLines={2}>
            <MutedText>{label}: </MutedText>
            <HighlightedText {...excerpt} />
          </AppText>
        ))}
        <View style={layout.row}>
          <MutedText variant="bodySmall" numberOfLines={1} style={layout.fill}>
            {joinParts(tags)}
          </MutedText>
          <MutedText variant="bodySmall">{date}</MutedText>
        </View>
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: "flex-start", paddingTop: 2 },
  lines: { flex: 1, gap: 3 },
  producerLine: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  fixedText: { flexShrink: 0 },
});
