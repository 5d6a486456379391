import type { ReactNode } from "react";
import { View } from "react-native";
import { createStylesHook } from "@/hooks/use-theme-tokens";
import { layout } from "@/styles/layout";
import { SPACING } from "@/styles/tokens";
import { AppPressable, type AppPressableProps } from "./AppPressable";

export type ListRowProps = Partial<Omit<AppPressableProps, "style">> & {
  /** Buttons beside the pressable area; a button cannot contain another. */
  trailingActions?: ReactNode;
};

export function ListRow({
  children,
  trailingActions,
  onPress,
  ...props
}: ListRowProps) {
  const styles = useStyles();
  // Without actions the content is the whole row, which saves a view in every list row.
  const style = [styles.content, trailingActions ? layout.fill : styles.row];
  const content = onPress ? (
    <AppPressable
      onPress={onPress}
      style={style}
      pressedStyle={styles.pressed}
      {...props}
    >
      {children}
    </AppPressable>
  ) : (
    <View style={style}>{children}</View>
  );
  if (!trailingActions) return content;

  return (
    <View style={styles.row}>
      {content}
      <View style={styles.actions}>{trailingActions}</View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: "row",
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
  },
  content: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  pressed: { backgroundColor: colors.surfaceVariant },
  actions: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: SPACING.sm,
  },
}));
