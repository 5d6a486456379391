import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { View } from "react-native";
import { AppPressable } from "@/components/ui/AppPressable";
import { AppText } from "@/components/ui/AppText";
import {
  useSnackbarMessage,
  useSnackbarSetter,
  type SnackbarMessage,
} from "@/contexts/snackbar-context";
import { createStylesHook } from "@/hooks/use-theme-tokens";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/styles/tokens";

const MIN_DURATION_MS = 3_000;
const UNDO_DURATION_MS = 7_000;
const READING_MS_PER_CHARACTER = 70;

function getDurationMs({ text, onUndo }: SnackbarMessage): number {
  return Math.max(
    onUndo ? UNDO_DURATION_MS : MIN_DURATION_MS,
    text.length * READING_MS_PER_CHARACTER,
  );
}

function SnackbarView({ message }: { message: SnackbarMessage }) {
  const styles = useStyles();
  const setMessage = useSnackbarSetter();
  const { text, onUndo } = message;

  useEffect(() => {
    const timeoutId = setTimeout(
      () => setMessage(null),
      getDurationMs(message),
    );
    return () => clearTimeout(timeoutId);
  }, [message, setMessage]);

  function handleUndo() {
    setMessage(null);
    onUndo?.();
  }

  return (
    <View style={styles.snackbar}>
      <AppText role="alert" maxFontSizeMultiplier={1.5} style={styles.text}>
        {text}
      </AppText>
      {onUndo && (
        <AppPressable onPress={handleUndo} style={styles.undoButton}>
          <AppText variant="labelLarge" style={styles.undoLabel}>
            Undo
          </AppText>
        </AppPressable>
      )}
    </View>
  );
}

/** Shows the current message while its screen is focused. */
export function SnackbarHost() {
  const message = useSnackbarMessage();
  const setMessage = useSnackbarSetter();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    return () =>
      setMessage((latestMessage) =>
        latestMessage?.isForNextScreen
          ? { ...latestMessage, isForNextScreen: false }
          : null,
      );
  }, [isFocused, setMessage]);

  return (
    message && isFocused && <SnackbarView key={message.id} message={message} />
  );
}

const useStyles = createStylesHook((colors) => ({
  snackbar: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADIUS.badge,
    backgroundColor: colors.inverseSurface,
    pointerEvents: "box-none",
  },
  text: {
    flex: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    lineHeight: 18,
    color: colors.inverseOnSurface,
    pointerEvents: "none",
  },
  undoButton: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    paddingHorizontal: SPACING.md,
  },
  undoLabel: { color: colors.inversePrimary },
}));
