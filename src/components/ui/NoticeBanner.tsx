import type { ReactNode } from "react";
import { View } from "react-native";
import { createStylesHook, useThemeTokens } from "@/hooks/use-theme-tokens";
import { SPACING } from "@/styles/tokens";
import { AppIcon } from "./AppIcon";
import { MutedText } from "./AppText";

type NoticeBannerProps = {
  icon?: string;
  message: string;
  detail?: string;
  /** Buttons. */
  children?: ReactNode;
};

export function NoticeBanner({
  icon,
  message,
  detail,
  children,
}: NoticeBannerProps) {
  const styles = useStyles();
  const { colors } = useThemeTokens();

  return (
    <View style={styles.banner}>
      {icon !== undefined && (
        <AppIcon name={icon} size={18} color={colors.onSurfaceVariant} />
      )}
      <View style={[styles.text, icon !== undefined && styles.afterIcon]}>
        <MutedText>{message}</MutedText>
        {detail !== undefined && (
          <MutedText variant="bodySmall">{detail}</MutedText>
        )}
      </View>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surfaceVariant,
  },
  text: {
    flexGrow: 1,
    flexBasis: 52,
    paddingVertical: SPACING.sm,
    paddingRight: SPACING.xs,
  },
  afterIcon: { marginLeft: SPACING.sm },
  buttons: { flexDirection: "row" },
}));
