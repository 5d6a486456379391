import { StyleSheet } from "react-native";
import { Button, type ButtonProps } from "react-native-paper";
import { useThemeTokens } from "@/hooks/use-theme-tokens";
import { MIN_TOUCH_SIZE, RADIUS } from "@/styles/tokens";

type AppButtonProps = ButtonProps & { isDestructive?: boolean };

export function AppButton({ isDestructive, style, ...props }: AppButtonProps) {
  const { colors } = useThemeTokens();
  return (
    <Button
      textColor={isDestructive ? colors.error : undefined}
      // Paper keeps the label on one line, so a larger scale would truncate it.
      maxFontSizeMultiplier={1.5}
      style={[styles.button, style]}
      contentStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.full },
  content: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
});
