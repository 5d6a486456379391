import { StyleSheet } from "react-native";
import { IconButton, type IconButtonProps } from "react-native-paper";
import { MIN_TOUCH_SIZE, RADIUS } from "@/styles/tokens";

type AppIconButtonProps = Pick<
  IconButtonProps,
  "icon" | "disabled" | "iconColor" | "containerColor"
> & {
  label: string;
  onPress: () => void;
};

export function AppIconButton({ label, ...props }: AppIconButtonProps) {
  // Paper's default hitSlop would overlap the neighboring button.
  return (
    <IconButton
      accessibilityLabel={label}
      size={22}
      hitSlop={0}
      style={styles.button}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    margin: 0,
    borderRadius: RADIUS.full,
  },
});
