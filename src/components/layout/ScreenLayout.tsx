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

const ADD_BUTTON_SIZE = 56;

type ScreenLayoutProps = Partial<Omit<ScreenAppbarProps, "titleOverlay">> & {
  children: ReactNode;
  /** The tab bar already covers the bottom safe area. */
  isTab?: boolean;
  /** Shows the snackbar over the title, because anywhere else it would cover a field. */
  isForm?: boolean;
  addAction?: { label: string; onPress: () => void };
  /** Buttons that stay above the keyboard. */
  footer?: ReactNode;
};

/** Appbar, centered content column, add button, snackbar and footer. The snackbar moves none of them. */
export function ScreenLayout({
  title,
  hasBackButton,
  actions,
  children,
  isTab,
  isForm,
  addAction,
  footer,
}: ScreenLayoutProps) {
  const styles = useStyles();
  const { colors } = useThemeTokens();
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;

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
          titleOverlay={isForm && <SnackbarHost />}
        />
      )}
      <View style={[layout.fill, layout.column]}>
        {children}
        {!isForm && (
          <View
            style={[styles.snackbarArea, addAction && styles.besideAddButton]}
          >
            <SnackbarHost />
          </View>
        )}
        {addAction && (
          <AppIconButton
            icon="plus"
            iconColor={colors.onPrimary}
            style={styles.addButton}
            {...addAction}
          />
        )}
      </View>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          style={[styles.footer, { paddingBottom: bottomInset }]}
        >
          <View
            testID="screen-footer"
            style={[layout.column, styles.footerContent]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  snackbarArea: {
    position: "absolute",
    left: SPACING.sm,
    right: SPACING.sm,
    bottom: SPACING.sm,
    pointerEvents: "box-none",
  },
  besideAddButton: { right: ADD_BUTTON_SIZE + 2 * SPACING.lg, bottom: 22 },
  addButton: {
    position: "absolute",
    right: SPACING.lg,
    bottom: SPACING.lg,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    borderRadius: SPACING.lg,
    boxShadow: `0 2px 6px ${colors.backdrop}`,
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
