import { useFocusEffect, useIsFocused } from "expo-router";
import { use, useCallback } from "react";
import { StyleSheet, View } from "react-native";
import { Snackbar } from "react-native-paper";
import {
  SnackbarMessageContext,
  useSnackbarSetter,
} from "@/contexts/snackbar-context";
import { MIN_TOUCH_SIZE, RADIUS } from "@/styles/tokens";

const MIN_DURATION_MS = 2_500;
const READING_MS_PER_CHARACTER = 70;

/** Shows the current message while its screen is focused. */
export function SnackbarHost() {
  const message = use(SnackbarMessageContext);
  const setMessage = useSnackbarSetter();
  const isFocused = useIsFocused();

  // An Undo acts on the screen that offered it, so it does not follow the user to another.
  useFocusEffect(
    useCallback(
      () => () => setMessage((current) => (current?.onUndo ? null : current)),
      [setMessage],
    ),
  );

  if (!message || !isFocused) return null;
  const { id, text, onUndo } = message;
  return (
    <View style={styles.host}>
      <Snackbar
        key={id}
        visible
        role="alert"
        duration={
          onUndo
            ? Snackbar.DURATION_MEDIUM
            : Math.max(MIN_DURATION_MS, text.length * READING_MS_PER_CHARACTER)
        }
        action={
          onUndo && {
            label: "Undo",
            onPress: onUndo,
            contentStyle: styles.action,
          }
        }
        onDismiss={() => setMessage(null)}
        wrapperStyle={styles.wrapper}
        style={styles.snackbar}
      >
        {text}
      </Snackbar>
    </View>
  );
}

const styles = StyleSheet.create({
  host: { pointerEvents: "box-none" },
  wrapper: { position: "relative", paddingBottom: 0 },
  snackbar: { borderRadius: RADIUS.badge },
  action: { minHeight: MIN_TOUCH_SIZE },
});
