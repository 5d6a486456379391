import { createStylesHook, useThemeTokens } from "@/hooks/use-theme-tokens";
import { layout } from "@/styles/layout";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/styles/tokens";
import { AppIcon } from "./AppIcon";
import { AppPressable, type AppPressableProps } from "./AppPressable";
import { AppText } from "./AppText";

type AppButtonProps = AppPressableProps & {
  mode?: "text" | "outlined" | "contained";
  icon?: string;
  isDestructive?: boolean;
};

/** A Material button without Paper's animated surface, which is slow to mount. */
export function AppButton({
  mode = "text",
  icon,
  isDestructive,
  style,
  children,
  ...props
}: AppButtonProps) {
  const styles = useStyles();
  const { colors } = useThemeTokens();
  const accentColor = isDestructive ? colors.error : colors.primary;
  const color = mode === "contained" ? colors.onPrimary : accentColor;

  return (
    <AppPressable
      style={[
        styles.button,
        styles[mode],
        props.disabled && layout.disabled,
        style,
      ]}
      {...props}
    >
      {icon !== undefined && <AppIcon name={icon} size={18} color={color} />}
      <AppText
        variant="labelLarge"
        maxFontSizeMultiplier={1.5}
        style={[styles.label, { color }]}
      >
        {children}
      </AppText>
    </AppPressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.full,
  },
  text: { paddingHorizontal: SPACING.md },
  outlined: { borderWidth: 1, borderColor: colors.outline },
  contained: { paddingHorizontal: 20, backgroundColor: colors.primary },
  label: { flexShrink: 1, textAlign: "center", userSelect: "none" },
}));
