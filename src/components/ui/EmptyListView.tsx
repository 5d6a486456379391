import { StyleSheet, View } from "react-native";
import { Icon, Text } from "react-native-paper";
import { useThemeTokens } from "@/hooks/use-theme-tokens";
import { layout } from "@/styles/layout";
import { SPACING } from "@/styles/tokens";
import { AppButton } from "./AppButton";
import { MutedText } from "./MutedText";

type EmptyListViewProps = {
  icon: string;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
  isError?: boolean;
};

export function EmptyListView({
  icon,
  title,
  message,
  action,
  isError,
}: EmptyListViewProps) {
  const { colors } = useThemeTokens();
  return (
    <View style={styles.container}>
      <Icon
        source={icon}
        size={56}
        color={isError ? colors.error : colors.outline}
      />
      <Text
        role="heading"
        aria-level={2}
        variant="titleLarge"
        style={layout.centeredText}
      >
        {title}
      </Text>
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
