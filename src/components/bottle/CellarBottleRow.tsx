import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { Icon, Text } from "react-native-paper";
import { AppButton } from "@/components/ui/AppButton";
import { ListRow } from "@/components/ui/ListRow";
import { MutedText } from "@/components/ui/MutedText";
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
            accessibilityHint={name}
            disabled={quantity === 0}
            onPress={() => onDecrement(id)}
          >
            −1 opened
          </AppButton>
        )
      }
    >
      <Icon
        source={CATEGORY_ICONS[category]}
        size={28}
        color={quantity === 0 ? colors.outline : colors.primary}
      />
      <View style={styles.lines}>
        <Text variant="titleMedium" numberOfLines={1}>
          {name}
        </Text>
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
