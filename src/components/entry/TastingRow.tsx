import type { ComponentType, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ScoreBadge } from "@/components/score/ScoreBadge";
import { AppIcon } from "@/components/ui/AppIcon";
import { AppText, MutedText } from "@/components/ui/AppText";
import { ListRow, type ListRowProps } from "@/components/ui/ListRow";
import { TextBadge } from "@/components/ui/TextBadge";
import { openTasting } from "@/hooks/entry/open-tasting";
import { useAppSelector } from "@/hooks/use-store";
import { useThemeTokens } from "@/hooks/use-theme-tokens";
import { CATEGORY_ICONS, CATEGORY_LABELS } from "@/lib/categories";
import { formatCalendarDate, formatShortDate } from "@/lib/dates";
import { describeFlightRole, type Tasting } from "@/lib/drink/tasting";
import { memoizeByObject } from "@/lib/memoize";
import { describeScore } from "@/lib/scores";
import { joinParts } from "@/lib/text";
import { selectToday } from "@/store/clock/clock-slice";
import { layout } from "@/styles/layout";
import { SPACING } from "@/styles/tokens";

const describeRow = memoizeByObject((tasting: Tasting) => {
  const { name, producer, year, score, entry } = tasting;
  const category =
    tasting.glassNumber === null
      ? entry.category
      : (tasting.category ?? "flight");
  const flightLine = describeFlightRole(tasting);
  const labelParts = [
    name,
    entry.isExample && "Example",
    CATEGORY_LABELS[category],
    producer,
    year,
    describeScore(score),
    formatCalendarDate(entry.tastedOn),
    ...entry.tags,
    entry.occasion,
    flightLine,
  ];
  return {
    category,
    flightLine,
    contextLine: joinParts([entry.occasion, ...entry.tags]),
    label: labelParts.filter(Boolean).join(", "),
  };
});

export type FieldTextProps = {
  tasting: Tasting;
  field: "name" | "producer" | "year";
};

function PlainFieldText({ tasting, field }: FieldTextProps) {
  return tasting[field];
}

type TastingRowProps = Pick<
  ListRowProps,
  "disabled" | "trailingActions" | "onPress"
> & {
  tasting: Tasting;
  /** Replaces the plain text of a field. */
  FieldText?: ComponentType<FieldTextProps>;
  labelSuffix?: string;
  /** Replaces the line of occasion and tags. */
  children?: ReactNode;
};

export function TastingRow({
  tasting,
  FieldText = PlainFieldText,
  labelSuffix = "",
  children,
  ...props
}: TastingRowProps) {
  const { colors } = useThemeTokens();
  const today = useAppSelector(selectToday);
  const { producer, year, entry } = tasting;
  const { category, flightLine, contextLine, label } = describeRow(tasting);
  const nameText = (
    <AppText variant="titleMedium" numberOfLines={2} style={styles.name}>
      <FieldText tasting={tasting} field="name" />
    </AppText>
  );

  return (
    <ListRow
      testID="entry-row"
      aria-label={label + labelSuffix}
      onPress={() => openTasting(tasting)}
      {...props}
    >
      <ScoreBadge score={tasting.score} />
      <View style={styles.lines}>
        {entry.isExample ? (
          <View style={styles.exampleLine}>
            {nameText}
            <TextBadge label="Example" isSmall />
          </View>
        ) : (
          nameText
        )}
        <View style={styles.producerLine}>
          <AppIcon
            name={CATEGORY_ICONS[category]}
            size={16}
            color={colors.primary}
          />
          <MutedText numberOfLines={1} style={layout.shrink}>
            {producer === null ? (
              CATEGORY_LABELS[category]
            ) : (
              <FieldText tasting={tasting} field="producer" />
            )}
          </MutedText>
          {year !== null && (
            <MutedText style={styles.year}>
              · <FieldText tasting={tasting} field="year" />
            </MutedText>
          )}
          <MutedText variant="bodySmall" style={styles.date}>
            {formatShortDate(entry.tastedOn, today)}
          </MutedText>
        </View>
        {flightLine !== "" && (
          <MutedText numberOfLines={1}>{flightLine}</MutedText>
        )}
        {children ??
          (contextLine !== "" && (
            <MutedText variant="bodySmall" numberOfLines={1}>
              {contextLine}
            </MutedText>
          ))}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1, gap: 2 },
  name: { flexShrink: 1, lineHeight: 21 },
  exampleLine: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.sm,
  },
  producerLine: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  year: { flexShrink: 0 },
  date: { flexShrink: 0, marginLeft: "auto", paddingLeft: SPACING.xs },
});
