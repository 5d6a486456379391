import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { AppButton } from "@/components/ui/AppButton";
import { AppIcon } from "@/components/ui/AppIcon";
import { AppText, MutedText } from "@/components/ui/AppText";
import { ListRow } from "@/components/ui/ListRow";
import { useThemeTokens } from "@/hooks/use-theme-tokens";
import { CATEGORY_ICONS, CATEGORY_LABELS } from "@/lib/categories";
import { joinParts } from "@/lib/text";
import type { Bottle } from "@/lib/types";
import { layout } from "@/styles/layout";
import { QuantityBadge } from "./QuantityBadge";

type CellarBottleRowProps = {
  bottle: Bottle;
  /** Omitted while the cellar is read-only. */
  onDecrement?: (bottleId: string) => void;
};

export function CellarBottleRow({ bottle, onDecrement }: CellarBottleRowProps) {
  const { colors } = useThemeTokens();
  const { id, name, category, quantity } = bottle;
  return (
    <ListRow
      testID="bottle-row"
      onPress={() => router.navigate(`/bottles/${id}`)}
      trailingActions={
        onDecrement && (
          <AppButton
            isRepeatable
            accessibilityHint={name}
            disabled={quantity === 0}
            onPress={() => onDecrement(id)}
          >
            −1 opened
          </AppButton>
        )
      }
    >
      <AppIcon
        name={CATEGORY_ICONS[category]}
        size={28}
        color={quantity === 0 ? colors.outline : colors.primary}
      />
      <View style={styles.lines}>
        <AppText variant="titleMedium" numberOfLines={1}>
          {name}
        </AppText>
        <MutedText numberOfLines={1}>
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

const styles = StyleSheet.create({ lines: { flex: 1, gap: 3 } });
