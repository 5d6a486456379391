import { useId, type ReactNode } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { tapFilter } from "@/lib/tap-filter";
import { layout } from "@/styles/layout";

export type AppPressableProps = Omit<
  PressableProps,
  "onPress" | "style" | "children"
> & {
  onPress: () => void;
  /** Accepts rapid repeats of its own taps, as a stepper does. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The base of every button, chip and row: it shows the press and applies tapFilter. */
export function AppPressable({
  onPress,
  isRepeatable,
  style,
  pressedStyle,
  ...props
}: AppPressableProps) {
  const id = useId();

  return (
    <Pressable
      role="button"
      onPress={() => {
        if (tapFilter.acceptTap(isRepeatable ? id : undefined)) onPress();
      }}
      style={({ pressed }) => [
        style,
        pressed && (pressedStyle ?? layout.pressed),
      ]}
      {...props}
    />
  );
}
