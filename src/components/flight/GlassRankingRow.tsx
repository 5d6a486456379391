import { useState } from "react";
import { View } from "react-native";
import {
  AttributeLine,
  listDrinkAttributes,
} from "@/components/entry/detail/AttributeLine";
import { OtherTastings } from "@/components/entry/detail/OtherTastings";
import { ShareButton } from "@/components/entry/detail/ShareButton";
import { ScoreBadge } from "@/components/score/ScoreBadge";
import { ScoreBars } from "@/components/score/ScoreBars";
import { AppButton } from "@/components/ui/AppButton";
import { AppIcon } from "@/components/ui/AppIcon";
import { AppText, MutedText } from "@/components/ui/AppText";
import { ListRow } from "@/components/ui/ListRow";
import { TextBadge } from "@/components/ui/TextBadge";
import { useAnchorRef } from "@/contexts/scroll-anchors-context";
import { useEntryNavigation } from "@/hooks/entry/use-entry-navigation";
import { createStylesHook, useThemeTokens } from "@/hooks/use-theme-tokens";
import { getGlassName, type Tasting } from "@/lib/drink/tasting";
import { describeScore } from "@/lib/scores";
import { joinParts } from "@/lib/text";
import { layout } from "@/styles/layout";
import { SPACING } from "@/styles/tokens";

function GlassDetails({ glass }: { glass: Tasting }) {
  const styles = useStyles();
  const { openTasteAgain } = useEntryNavigation();

  return (
    <View style={styles.details}>
      <AttributeLine attributes={listDrinkAttributes(glass)} />
      <ScoreBars drink={glass} />
      {glass.notes !== "" && (
        <AppText selectable variant="bodyLarge">
          {glass.notes}
        </AppText>
      )}
      <OtherTastings tasting={glass} />
      {glass.isDrink && (
        <View style={layout.row}>
          <ShareButton tasting={glass} />
          <AppButton
            mode="outlined"
            accessibilityHint={glass.name}
            onPress={() => openTasteAgain(glass)}
            style={layout.grow}
          >
            Taste again
          </AppButton>
        </View>
      )}
    </View>
  );
}

type GlassRankingRowProps = {
  glass: Tasting;
  isHighest: boolean;
  startsExpanded: boolean;
};

export function GlassRankingRow({
  glass,
  isHighest,
  startsExpanded,
}: GlassRankingRowProps) {
  const { colors } = useThemeTokens();
  const anchorRef = useAnchorRef(glass.id);
  const [isExpanded, setIsExpanded] = useState(startsExpanded);
  const { name, producer, year, glassNumber, isDrink, score } = glass;
  const description = joinParts([
    isDrink && glassNumber ? getGlassName(glassNumber) : null,
    producer,
    year,
  ]);

  return (
    <View ref={anchorRef} testID="flight-item" collapsable={false}>
      <ListRow
        aria-label={[
          name,
          description,
          describeScore(score),
          isHighest && "Highest",
        ]
          .filter(Boolean)
          .join(", ")}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <ScoreBadge label={`Score of ${name}`} score={score} />
        <View style={layout.fill}>
          <View style={layout.row}>
            <AppText variant="titleMedium" style={layout.shrink}>
              {name}
            </AppText>
            {isHighest && (
              <TextBadge icon="trophy-outline" label="Highest" isSmall />
            )}
          </View>
          {description !== "" && (
            <MutedText numberOfLines={2}>{description}</MutedText>
          )}
        </View>
        <AppIcon
          name={isExpanded ? "chevron-up" : "chevron-down"}
          size={20}
          color={colors.onSurfaceVariant}
        />
      </ListRow>
      {isExpanded && <GlassDetails glass={glass} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  details: {
    padding: SPACING.lg,
    paddingTop: SPACING.sm,
    gap: SPACING.md,
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.background,
  },
}));
