import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useThemeTokens } from "@/hooks/use-theme-tokens";
import { layout } from "@/styles/layout";
import { SPACING } from "@/styles/tokens";
import { AppButton } from "./AppButton";
import { AppIcon } from "./AppIcon";
import { AppText, MutedText } from "./AppText";

type EmptyListViewProps = {
  icon: string;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
  isError?: boolean;
  children?: ReactNode;
};

export function EmptyListView({
  icon,
  title,
  message,
  action,
  isError,
  children,
}: EmptyListViewProps) {
  const { colors } = useThemeTokens();
  return (
    <View style={styles.container}>
      <AppIcon
        name={icon}
        size={56}
        color={isError ? colors.error : colors.outline}
      />
      <AppText
        role="heading"
        aria-level={2}
        variant="titleLarge"
        style={layout.centeredText}
      >
        {title}
      </AppText>
      <MutedText style={styles.message}>{message}</MutedText>
      {action && (
        <AppButton
          mode="contained"
          onPress={() => action.onPress()}
          style={styles.action}
        >
          {action.label}
        </AppButton>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: 48,
  },
  message: { maxWidth: 320, textAlign: "center" },
  action: { marginTop: SPACING.sm },
});
