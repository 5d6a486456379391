import type { DeepKeysOfType } from "@tanstack/react-form";
import type { StyleProp, ViewStyle } from "react-native";
import { TextField, type TextFieldProps } from "@/components/ui/TextField";
import {
  useFormField,
  type ValidatedForm,
} from "@/hooks/form/use-validated-form";
import { ScrollAnchor } from "./ScrollAnchor";

type FormTextFieldProps<Values> = TextFieldProps & {
  form: ValidatedForm<Values>;
  path: DeepKeysOfType<Values, string>;
  containerStyle?: StyleProp<ViewStyle>;
};

/** Four lines high, growing to ten. */
export const NOTES_PROPS = {
  label: "Notes",
  multiline: true,
  style: { minHeight: 108 },
} as const satisfies TextFieldProps;

export function FormTextField<Values>({
  form,
  path,
  containerStyle,
  onChangeText,
  ...props
}: FormTextFieldProps<Values>) {
  const { value, error, setValue } = useFormField<Values, string>(form, path);

  function handleChangeText(text: string) {
    setValue(text);
    onChangeText?.(text);
  }

  return (
    <ScrollAnchor name={path} style={containerStyle}>
      <TextField
        value={value}
        error={error}
        onChangeText={handleChangeText}
        {...props}
      />
    </ScrollAnchor>
  );
}
