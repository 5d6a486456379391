import { useAnnouncement } from "@/hooks/use-announcement";
import { createStylesHook } from "@/hooks/use-theme-tokens";
import { SPACING } from "@/styles/tokens";
import { AppText } from "./AppText";

export function FieldError({ message }: { message: string }) {
  const styles = useStyles();
  useAnnouncement(message);

  return (
    <AppText role="alert" variant="bodySmall" style={styles.error}>
      {message}
    </AppText>
  );
}

const useStyles = createStylesHook((colors) => ({
  error: { padding: SPACING.xs, paddingBottom: 0, color: colors.error },
}));
