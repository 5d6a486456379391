import { Text, type TextProps } from "react-native-paper";
import { useThemeTokens } from "@/hooks/use-theme-tokens";

export function MutedText({ style, ...props }: TextProps<never>) {
  const { colors } = useThemeTokens();
  return (
    <Text
      variant="bodyMedium"
      style={[{ color: colors.onSurfaceVariant }, style]}
      {...props}
    />
  );
}
