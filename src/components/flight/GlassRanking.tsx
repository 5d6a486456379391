import { View } from "react-native";
import { createStylesHook } from "@/hooks/use-theme-tokens";
import { listGlasses } from "@/lib/drink/tasting";
import { findHighestItems, sortByScore } from "@/lib/scores";
import type { Entry } from "@/lib/types";
import { SPACING } from "@/styles/tokens";
import { GlassRankingRow } from "./GlassRankingRow";

/** A flight's glasses by score. Each row opens that glass's details. */
export function GlassRanking({
  entry,
  initialGlassId,
}: {
  entry: Entry;
  initialGlassId?: string;
}) {
  const styles = useStyles();
  const glasses = sortByScore(listGlasses(entry));
  const highestGlasses = findHighestItems(glasses);
  if (glasses.length === 0) return null;

  return (
    <View style={styles.list}>
      {glasses.map((glass) => (
        <GlassRankingRow
          key={glass.id}
          glass={glass}
          isHighest={highestGlasses.includes(glass)}
          startsExpanded={glass.id === initialGlassId}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: {
    marginHorizontal: -SPACING.lg,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
  },
}));
