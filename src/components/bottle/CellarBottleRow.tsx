import { router } from "expo-router";
import { View } from "react-native";
import { AppIcon } from "@/components/ui/AppIcon";
import { AppPressable } from "@/components/ui/AppPressable";
import { AppText, MutedText } from "@/components/ui/AppText";
import { ListRow } from "@/components/ui/ListRow";
import { createStylesHook, useThemeTokens } from "@/hooks/use-theme-tokens";
import { CATEGORY_ICONS, CATEGORY_LABELS } from "@/lib/categories";
import { joinParts } from "@/lib/text";
import type { Bottle } from "@/lib/types";
import { layout } from "@/styles/layout";
import { RADIUS, SPACING } from "@/styles/tokens";
import { QuantityBadge } from "./QuantityBadge";

type CellarBottleRowProps = {
  bottle: Bottle;
  /** Omitted while the cellar is read-only. */
  onDecrement?: (bottle: Bottle) => void;
};

export function CellarBottleRow({ bottle, onDecrement }: CellarBottleRowProps) {
  const styles = useStyles();
  const { colors } = useThemeTokens();
  const { id, name, category, quantity } = bottle;

  return (
    <ListRow
      testID="bottle-row"
      onPress={() => router.navigate(`/bottles/${id}`)}
      trailingActions={
        onDecrement && (
          <AppPressable
            isRepeatable
            aria-label="−1 opened"
            accessibilityHint={name}
            disabled={quantity === 0}
            onPress={() => onDecrement(bottle)}
            style={[styles.decrementButton, quantity === 0 && layout.disabled]}
          >
            <AppText variant="titleMedium" style={styles.decrementLabel}>
              −1
            </AppText>
            <AppText variant="labelSmall" style={styles.decrementLabel}>
              opened
            </AppText>
          </AppPressable>
        )
      }
    >
      <AppIcon
        name={CATEGORY_ICONS[category]}
        size={28}
        color={quantity === 0 ? colors.outline : colors.primary}
      />
      <View style={styles.lines}>
        <AppText variant="titleMedium">{name}</AppText>
        <MutedText numberOfLines={2}>
          {joinParts([bottle.vintage, bottle.producer]) ||
            CATEGORY_LABELS[category]}
        </MutedText>
        <View style={layout.row}>
          <QuantityBadge quantity={quantity} isSmall />
          <MutedText variant="bodySmall" numberOfLines={1} style={layout.fill}>
            {bottle.location}
          </MutedText>
        </View>
      </View>
    </ListRow>
  );
}

const useStyles = createStylesHook((colors) => ({
  lines: { flex: 1, gap: 3 },
  // No wider than the add button's column, which the snackbar leaves free.
  decrementButton: {
    minWidth: 64,
    alignItems: "center",
    marginRight: SPACING.xs,
    padding: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: colors.outline,
  },
  decrementLabel: { color: colors.primary, userSelect: "none" },
}));
