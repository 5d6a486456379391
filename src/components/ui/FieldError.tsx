import { Text } from "react-native-paper";
import { createStylesHook } from "@/hooks/use-theme-tokens";
import { SPACING } from "@/styles/tokens";

export function FieldError({ message }: { message: string | undefined }) {
  const styles = useStyles();
  if (message === undefined) return null;
  return (
    <Text
      role="alert"
      aria-live="polite"
      variant="bodySmall"
      style={styles.error}
    >
      {message}
    </Text>
  );
}

const useStyles = createStylesHook((colors) => ({
  error: { padding: SPACING.xs, paddingBottom: 0, color: colors.error },
}));
