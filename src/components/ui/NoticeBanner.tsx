import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { createStylesHook, useThemeTokens } from "@/hooks/use-theme-tokens";
import { SPACING } from "@/styles/tokens";
import { AppButton } from "./AppButton";
import { AppIcon } from "./AppIcon";
import { MutedText } from "./AppText";

type NoticeBannerProps = {
  icon: string;
  message: string;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

export function NoticeBanner({
  icon,
  message,
  action,
  style,
  children,
}: NoticeBannerProps) {
  const styles = useStyles();
  const { colors } = useThemeTokens();
  return (
    <View style={[styles.banner, style]}>
      <AppIcon name={icon} size={18} color={colors.onSurfaceVariant} />
      <View style={styles.text}>
        <MutedText>{message}</MutedText>
        {children}
      </View>
      {action && (
        <AppButton onPress={() => action.onPress()}>{action.label}</AppButton>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surfaceVariant,
  },
  text: { flex: 1, paddingVertical: SPACING.sm, paddingRight: SPACING.sm },
}));
