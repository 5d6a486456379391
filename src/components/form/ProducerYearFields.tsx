import type { DeepKeysOfType } from "@tanstack/react-form";
import { useRef } from "react";
import { StyleSheet, View, type TextInput } from "react-native";
import {
  PROPER_NAME_PROPS,
  type TextFieldProps,
} from "@/components/ui/TextField";
import type { ValidatedForm } from "@/hooks/form/use-validated-form";
import { SPACING } from "@/styles/tokens";
import { FormTextField } from "./FormTextField";

type ProducerYearFieldsProps<Values> = {
  form: ValidatedForm<Values>;
  producer: TextFieldProps & { path: DeepKeysOfType<Values, string> };
  year: TextFieldProps & { path: DeepKeysOfType<Values, string> };
};

export function ProducerYearFields<Values>({
  form,
  producer,
  year,
}: ProducerYearFieldsProps<Values>) {
  const yearInputRef = useRef<TextInput>(null);
  return (
    <View style={styles.row}>
      <FormTextField
        form={form}
        label="Producer"
        {...PROPER_NAME_PROPS}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => yearInputRef.current?.focus()}
        containerStyle={styles.producer}
        {...producer}
      />
      <FormTextField
        form={form}
        inputRef={yearInputRef}
        inputMode="numeric"
        containerStyle={styles.year}
        {...year}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm },
  producer: { flex: 5 },
  year: { flex: 3 },
});
