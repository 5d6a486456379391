import { useEffect, useRef, type ReactNode } from "react";
import { Keyboard, StyleSheet, useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Dialog, Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/components/ui/AppText";
import { useDialogRegistration } from "@/contexts/dialog-context";
import { useServices } from "@/contexts/runtime-context";
import { tapFilter } from "@/lib/tap-filter";
import { RADIUS, SPACING } from "@/styles/tokens";

const MAX_WIDTH = 440;
const MAX_FULL_WIDTH = 350;
const MIN_HEIGHT_ABOVE_KEYBOARD = 280;

type AppDialogProps = {
  title: string;
  /** Omit it for a dialog that the user cannot dismiss. */
  onDismiss?: () => void;
  /** Aligns the dialog to the top, because Paper's Dialog does not avoid the keyboard. */
  hasTextField?: boolean;
  /** Uses the whole width of a small screen. */
  isFullWidth?: boolean;
  children: ReactNode;
};

function DialogHeading({ title }: { title: string }) {
  const { screenReader } = useServices();
  const viewRef = useRef<View>(null);

  return (
    <View
      ref={viewRef}
      accessible
      role="heading"
      aria-level={2}
      // The native view can take focus only after its first layout.
      onLayout={() =>
        viewRef.current && screenReader.focusView(viewRef.current)
      }
    >
      <AppText variant="titleLarge" maxFontSizeMultiplier={1.4}>
        {title}
      </AppText>
    </View>
  );
}

/** Visible while it is mounted. */
export function AppDialog({
  title,
  onDismiss,
  hasTextField,
  isFullWidth,
  children,
}: AppDialogProps) {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  useDialogRegistration();

  useEffect(() => {
    if (!hasTextField) Keyboard.dismiss();
  }, [hasTextField]);

  // In points: on iOS a percentage would be relative to the dialog's own outer view.
  const size = {
    width: isFullWidth
      ? Math.min(width, MAX_FULL_WIDTH)
      : Math.min(width - 2 * SPACING.lg, MAX_WIDTH),
    maxHeight: Math.max(
      MIN_HEIGHT_ABOVE_KEYBOARD,
      height -
        top -
        Math.max(bottom, hasTextField ? keyboardHeight : 0) -
        (isFullWidth ? 0 : 2 * SPACING.xl),
    ),
  };

  return (
    <Portal>
      <Dialog
        visible
        dismissable={onDismiss !== undefined}
        onDismiss={() => tapFilter.acceptTap() && onDismiss?.()}
        style={[styles.dialog, size, hasTextField && styles.topAligned]}
      >
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={styles.content}
        >
          <DialogHeading title={title} />
          {children}
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: "center",
    marginHorizontal: 0,
    marginVertical: 0,
    borderRadius: RADIUS.card,
  },
  topAligned: { marginTop: SPACING.lg, marginBottom: "auto" },
  content: {
    flexShrink: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.md,
  },
});
