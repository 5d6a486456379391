import { useEffect, type ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { Dialog, Portal, Text } from "react-native-paper";
import { RADIUS, SPACING } from "@/styles/tokens";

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

/** Visible while it is mounted. */
export function AppDialog({
  title,
  onDismiss,
  hasTextField,
  isFullWidth,
  children,
}: AppDialogProps) {
  useEffect(() => {
    if (!hasTextField) Keyboard.dismiss();
  }, [hasTextField]);

  return (
    <Portal>
      <Dialog
        visible
        dismissable={onDismiss !== undefined}
        onDismiss={onDismiss}
        style={[
          styles.dialog,
          hasTextField && styles.topAligned,
          isFullWidth && styles.fullWidth,
        ]}
      >
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={styles.content}
        >
          <Text role="heading" aria-level={2} variant="titleLarge">
            {title}
          </Text>
          {children}
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: "88%",
    maxWidth: 440,
    maxHeight: "80%",
    alignSelf: "center",
    marginHorizontal: 0,
    borderRadius: RADIUS.card,
  },
  fullWidth: { width: "100%", maxWidth: 350, maxHeight: "100%" },
  topAligned: { marginTop: SPACING.lg, marginBottom: "auto" },
  content: {
    flexShrink: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.md,
  },
});
