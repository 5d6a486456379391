import { StyleSheet } from "react-native";
import { useThemeTokens } from "@/hooks/use-theme-tokens";
import { layout } from "@/styles/layout";
import { MIN_TOUCH_SIZE, RADIUS } from "@/styles/tokens";
import { AppIcon } from "./AppIcon";
import { AppPressable, type AppPressableProps } from "./AppPressable";

type AppIconButtonProps = AppPressableProps & {
  icon: string;
  label: string;
  iconColor?: string;
};

export function AppIconButton({
  icon,
  label,
  iconColor,
  style,
  ...props
}: AppIconButtonProps) {
  const { colors } = useThemeTokens();

  return (
    <AppPressable
      aria-label={label}
      style={[styles.button, props.disabled && layout.disabled, style]}
      {...props}
    >
      <AppIcon
        name={icon}
        size={22}
        color={iconColor ?? colors.onSurfaceVariant}
      />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.full,
  },
});
