import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { createStylesHook } from "@/hooks/use-theme-tokens";
import { RADIUS, SPACING } from "@/styles/tokens";
import { AppText } from "./AppText";

type SectionCardProps = {
  title?: string;
  /** Removes the padding, for children that are ListRows. */
  isList?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function SectionCard({
  title,
  isList,
  style,
  children,
}: SectionCardProps) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText role="heading" aria-level={2} variant="titleSmall">
          {title}
        </AppText>
      )}
      <View style={styles.card}>
        <View style={[isList ? styles.listContent : styles.content, style]}>
          {children}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  section: { gap: SPACING.sm },
  card: {
    overflow: "hidden",
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  content: { padding: SPACING.md, gap: SPACING.sm },
  // Hides the divider of the last row.
  listContent: { marginBottom: -1 },
}));
