import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppIconButton } from "@/components/ui/AppIconButton";
import { AppText } from "@/components/ui/AppText";
import { navigateBack } from "@/hooks/navigate-back";
import { createStylesHook } from "@/hooks/use-theme-tokens";
import { layout } from "@/styles/layout";
import { SPACING } from "@/styles/tokens";

export type ScreenAppbarProps = {
  title: string;
  hasBackButton?: boolean;
  actions?: ReactNode;
};

export function ScreenAppbar({
  title,
  hasBackButton,
  actions,
}: ScreenAppbarProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: top }]}>
      <View style={[layout.column, styles.content]}>
        {hasBackButton && (
          <AppIconButton
            icon="arrow-left"
            label="Back"
            onPress={navigateBack}
          />
        )}
        <AppText
          role="heading"
          variant="titleLarge"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={[styles.title, !hasBackButton && styles.leadingTitle]}
        >
          {title}
        </AppText>
        {actions}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
  },
  content: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    padding: SPACING.xs,
  },
  title: { flex: 1, paddingHorizontal: SPACING.xs },
  leadingTitle: { paddingLeft: SPACING.md },
}));
