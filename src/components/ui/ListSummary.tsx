import { createStylesHook } from "@/hooks/use-theme-tokens";
import { SPACING } from "@/styles/tokens";
import { MutedText } from "./AppText";

/** The line of totals above a list. */
export function ListSummary({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <MutedText variant="titleSmall" style={styles.summary}>
      {text}
    </MutedText>
  );
}

const useStyles = createStylesHook((colors) => ({
  summary: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
}));
