import type { Ref, RefObject } from "react";
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from "react-native";
import { useTextInput } from "@/hooks/form/use-text-input";
import { createStylesHook, useThemeTokens } from "@/hooks/use-theme-tokens";
import { RADIUS, SPACING } from "@/styles/tokens";
import { MutedText } from "./AppText";
import { FieldError } from "./FieldError";

const MAX_EDIT_LENGTH = 100_000;

export type TextFieldProps = Omit<TextInputProps, "onFocus" | "onBlur"> & {
  label?: string;
  error?: string;
  inputRef?: RefObject<TextInput | null>;
  containerRef?: Ref<View>;
  containerStyle?: StyleProp<ViewStyle>;
};

/** For drink and producer names, which autocorrect would rewrite. */
export const PROPER_NAME_PROPS = {
  autoCapitalize: "words",
  autoCorrect: false,
  spellCheck: false,
} as const satisfies TextFieldProps;

/** A Material outlined field with a fixed label. Paper's animated one renders again after every layout. */
export function TextField({
  label,
  error,
  inputRef,
  containerRef,
  containerStyle,
  style,
  value,
  onChangeText,
  ...props
}: TextFieldProps) {
  const styles = useStyles();
  const { colors } = useThemeTokens();
  const { isFocused, refusalMessage, containerProps, inputProps } =
    useTextInput({
      value,
      onChangeText,
      inputRef,
      maxEditLength: MAX_EDIT_LENGTH,
    });
  const message = refusalMessage ?? error;
  const isInvalid = message !== undefined;
  const outlineStyle = [
    styles.outline,
    isFocused && styles.focused,
    isInvalid && styles.invalid,
  ];
  const input = (
    <TextInput
      accessibilityLabel={label}
      accessibilityHint={message}
      aria-invalid={isInvalid}
      autoComplete="off"
      // react-native-web does not implement submitBehavior.
      blurOnSubmit={props.submitBehavior === "submit" ? false : undefined}
      placeholderTextColor={colors.placeholder}
      cursorColor={colors.primary}
      style={[
        styles.input,
        props.multiline ? styles.multiline : outlineStyle,
        style,
      ]}
      {...props}
      {...inputProps}
    />
  );

  return (
    <View
      ref={containerRef}
      collapsable={false}
      style={[styles.container, containerStyle]}
      {...containerProps}
    >
      {props.multiline ? (
        <View style={[outlineStyle, styles.multilineOutline]}>{input}</View>
      ) : (
        input
      )}
      {label !== undefined && (
        <MutedText
          aria-hidden
          variant="bodySmall"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={[styles.label, isInvalid && styles.invalidLabel]}
        >
          {label}
        </MutedText>
      )}
      {isInvalid && <FieldError message={message} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { marginTop: SPACING.xs },
  input: {
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    outlineStyle: "solid",
    outlineWidth: 0,
    fontSize: 16,
    color: colors.onSurface,
  },
  outline: {
    borderWidth: 1,
    borderRadius: RADIUS.badge,
    borderColor: colors.outline,
    outlineStyle: "solid",
    outlineWidth: 0,
    outlineColor: colors.primary,
  },
  multiline: { maxHeight: 240, paddingVertical: 2, textAlignVertical: "top" },
  // On a parent view, because text scrolls through an input's own padding and would run under the label.
  multilineOutline: { paddingTop: 10, paddingBottom: SPACING.sm },
  focused: { borderColor: colors.primary, outlineWidth: 1 },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
  label: {
    position: "absolute",
    top: -SPACING.sm,
    left: 9,
    paddingHorizontal: SPACING.xs,
    backgroundColor: colors.surface,
    pointerEvents: "none",
  },
  invalidLabel: { color: colors.error },
}));
