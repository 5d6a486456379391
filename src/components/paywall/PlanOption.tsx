import { Pressable, View } from "react-native";
import { Icon, Text } from "react-native-paper";
import { MutedText } from "@/components/ui/MutedText";
import { createStylesHook, useThemeTokens } from "@/hooks/use-theme-tokens";
import type { Plan, PlanId } from "@/services/billing/billing-service";
import { layout } from "@/styles/layout";
import { RADIUS, SPACING } from "@/styles/tokens";

const PLAN_LABELS: Record<PlanId, { name: string; period: string }> = {
  monthly: { name: "Monthly", period: "per month" },
  yearly: { name: "Yearly", period: "per year" },
};

type PlanOptionProps = {
  plan: Plan;
  isSelected: boolean;
  onSelect: () => void;
};

export function PlanOption({ plan, isSelected, onSelect }: PlanOptionProps) {
  const styles = useStyles();
  const { colors } = useThemeTokens();
  const { name, period } = PLAN_LABELS[plan.id];
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={({ pressed }) => [
        styles.option,
        isSelected && styles.selected,
        pressed && layout.pressed,
      ]}
    >
      <View style={layout.row}>
        <Text variant="titleMedium" style={layout.fill}>
          {name}
        </Text>
        <Icon
          source={isSelected ? "radiobox-marked" : "radiobox-blank"}
          size={20}
          color={colors.primary}
        />
      </View>
      <Text variant="headlineSmall">{plan.displayPrice}</Text>
      <MutedText>{period}</MutedText>
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  option: {
    flex: 1,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
}));
