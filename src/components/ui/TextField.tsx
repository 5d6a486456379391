import type { Ref } from "react";
import { View, type TextInput as NativeTextInput } from "react-native";
import { TextInput, type TextInputProps } from "react-native-paper";
import { createStylesHook } from "@/hooks/use-theme-tokens";
import { RADIUS, SPACING } from "@/styles/tokens";
import { FieldError } from "./FieldError";

export type TextFieldProps = Omit<
  TextInputProps,
  "label" | "error" | "ref" | "theme"
> & {
  label?: string;
  error?: string;
  inputRef?: Ref<NativeTextInput>;
};

/** For drink and producer names, which autocorrect would rewrite. */
export const PROPER_NAME_PROPS = {
  autoCapitalize: "words",
  autoCorrect: false,
  spellCheck: false,
} as const satisfies TextFieldProps;

export function TextField({
  label,
  error,
  inputRef,
  style,
  contentStyle,
  ...props
}: TextFieldProps) {
  const styles = useStyles();
  return (
    <View>
      <TextInput
        ref={inputRef}
        mode="outlined"
        label={label}
        accessibilityLabel={label}
        accessibilityHint={error}
        aria-invalid={error !== undefined}
        error={error !== undefined}
        autoComplete="off"
        // react-native-web does not implement submitBehavior.
        blurOnSubmit={props.submitBehavior === "submit" ? false : undefined}
        contentStyle={[
          props.multiline && styles.multilineContent,
          contentStyle,
        ]}
        outlineStyle={styles.outline}
        style={[styles.input, style]}
        {...props}
      />
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  input: { backgroundColor: colors.surface },
  // A margin, because text scrolls through padding and would run under the label.
  multilineContent: {
    marginVertical: SPACING.md,
    paddingTop: SPACING.xs,
    paddingBottom: 0,
  },
  outline: { borderRadius: RADIUS.badge },
}));
