import { View } from "react-native";
import { AppIcon } from "@/components/ui/AppIcon";
import { AppPressable } from "@/components/ui/AppPressable";
import { AppText, MutedText } from "@/components/ui/AppText";
import { createStylesHook, useThemeTokens } from "@/hooks/use-theme-tokens";
import type { Plan, PlanId } from "@/services/billing/billing-service";
import { layout } from "@/styles/layout";
import { RADIUS, SPACING } from "@/styles/tokens";

export const PLAN_LABELS: Record<PlanId, { name: string; period: string }> = {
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
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selected]}
    >
      <View style={layout.row}>
        <AppText variant="titleMedium" style={layout.fill}>
          {name}
        </AppText>
        <AppIcon
          name={isSelected ? "radiobox-marked" : "radiobox-blank"}
          size={20}
          color={colors.primary}
        />
      </View>
      <AppText variant="headlineSmall">{plan.displayPrice}</AppText>
      <MutedText>{period}</MutedText>
    </AppPressable>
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
