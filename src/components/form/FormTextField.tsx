import { TextField, type TextFieldProps } from "@/components/ui/TextField";
import { useAnchorRef } from "@/contexts/scroll-anchors-context";
import { useBoundField } from "@/hooks/form/use-bound-field";

/** Four lines high, growing to ten. */
export const NOTES_PROPS = {
  label: "Notes",
  multiline: true,
  style: { minHeight: 88 },
} as const satisfies TextFieldProps;

/** A TextField bound to the enclosing AppField. */
export function FormTextField({ onChangeText, ...props }: TextFieldProps) {
  const { path, value, error, setValue } = useBoundField<string>();
  const anchorRef = useAnchorRef(path);

  function handleChangeText(text: string) {
    setValue(text);
    onChangeText?.(text);
  }

  return (
    <TextField
      containerRef={anchorRef}
      value={value}
      error={error}
      onChangeText={handleChangeText}
      {...props}
    />
  );
}
