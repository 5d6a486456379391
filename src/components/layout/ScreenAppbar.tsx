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
  titleOverlay?: ReactNode;
};

export function ScreenAppbar({
  title,
  hasBackButton,
  actions,
  titleOverlay,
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
        <View style={styles.titleArea}>
          <AppText
            role="heading"
            variant="titleLarge"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={[styles.title, !hasBackButton && styles.leadingTitle]}
          >
            {title}
          </AppText>
          {titleOverlay && (
            <View style={styles.titleOverlay}>{titleOverlay}</View>
          )}
        </View>
        {actions}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    zIndex: 1,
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
  titleArea: { flex: 1, alignSelf: "stretch", justifyContent: "center" },
  titleOverlay: {
    position: "absolute",
    top: 0,
    left: SPACING.xs,
    right: 0,
    pointerEvents: "box-none",
  },
  title: { paddingHorizontal: SPACING.xs },
  leadingTitle: { paddingLeft: SPACING.md },
}));
