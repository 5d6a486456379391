import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppIconButton } from "@/components/ui/AppIconButton";
import { createStylesHook, useThemeTokens } from "@/hooks/use-theme-tokens";
import { layout } from "@/styles/layout";
import { SPACING } from "@/styles/tokens";
import { ScreenAppbar, type ScreenAppbarProps } from "./ScreenAppbar";
import { SnackbarHost } from "./SnackbarHost";

type ScreenLayoutProps = Partial<ScreenAppbarProps> & {
  children: ReactNode;
  /** The tab bar already covers the bottom safe area. */
  isTab?: boolean;
  addAction?: { label: string; onPress: () => void };
  /** A bar between the content and the footer, which the keyboard may cover. */
  toolbar?: ReactNode;
  /** Buttons that stay above the keyboard. */
  footer?: ReactNode;
};

/** Appbar, centered content column, add button, snackbar and footer, none covering another's controls. */
export function ScreenLayout({
  title,
  hasBackButton,
  actions,
  children,
  isTab,
  addAction,
  toolbar,
  footer,
}: ScreenLayoutProps) {
  const styles = useStyles();
  const { colors } = useThemeTokens();
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;
  const keyboardOffset = { opened: bottomInset };
  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: title ? 0 : insets.top,
          paddingBottom: footer ? 0 : bottomInset,
        },
      ]}
    >
      {title !== undefined && (
        <ScreenAppbar
          title={title}
          hasBackButton={hasBackButton}
          actions={actions}
        />
      )}
      <View style={[layout.fill, layout.column]}>
        {children}
        <KeyboardStickyView
          enabled={Boolean(footer)}
          offset={keyboardOffset}
          style={styles.overlay}
        >
          {addAction && (
            <AppIconButton
              icon="plus"
              iconColor={colors.onPrimary}
              style={styles.addButton}
              {...addAction}
            />
          )}
          <SnackbarHost />
        </KeyboardStickyView>
      </View>
      {toolbar && <View style={layout.column}>{toolbar}</View>}
      {footer && (
        <KeyboardStickyView
          offset={keyboardOffset}
          style={[styles.footer, { paddingBottom: bottomInset }]}
        >
          <View style={[layout.column, styles.footerContent]}>{footer}</View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  overlay: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: "box-none",
  },
  addButton: {
    width: 56,
    height: 56,
    borderRadius: SPACING.lg,
    boxShadow: [
      { offsetX: 0, offsetY: 2, blurRadius: 6, color: colors.backdrop },
    ],
    alignSelf: "flex-end",
    margin: SPACING.lg,
    backgroundColor: colors.primary,
  },
  footer: {
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
  },
  footerContent: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
}));
