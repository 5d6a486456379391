import { useRef } from "react";
import { Platform, StyleSheet, View, type TextInput } from "react-native";
import {
  PROPER_NAME_PROPS,
  type TextFieldProps,
} from "@/components/ui/TextField";
import { withFieldGroup } from "@/contexts/form-context";
import { SPACING } from "@/styles/tokens";
import { FormTextField } from "./FormTextField";

export const NEXT_FIELD_PROPS = {
  returnKeyType: "next",
  submitBehavior: "submit",
} as const satisfies TextFieldProps;

// The iOS number pad has no Return key, and no letters for "NV".
const YEAR_KEYBOARD =
  Platform.OS === "ios" ? "numbers-and-punctuation" : "number-pad";

/** Name, producer and year of an entry, a glass or a bottle. Return moves from each to the next. */
export const IdentityFields = withFieldGroup({
  defaultValues: { name: "", producer: "", year: "" },
  props: {} as Partial<
    Record<"nameProps" | "producerProps" | "yearProps", TextFieldProps>
  >,
  render: function IdentityFieldGroup({
    group,
    nameProps,
    producerProps,
    yearProps,
  }) {
    const producerInputRef = useRef<TextInput>(null);
    const yearInputRef = useRef<TextInput>(null);

    return (
      <>
        <group.AppField name="name">
          {() => (
            <FormTextField
              {...PROPER_NAME_PROPS}
              {...NEXT_FIELD_PROPS}
              onSubmitEditing={() => producerInputRef.current?.focus()}
              {...nameProps}
            />
          )}
        </group.AppField>
        <View style={styles.row}>
          <group.AppField name="producer">
            {() => (
              <FormTextField
                label="Producer"
                {...PROPER_NAME_PROPS}
                {...NEXT_FIELD_PROPS}
                inputRef={producerInputRef}
                onSubmitEditing={() => yearInputRef.current?.focus()}
                containerStyle={styles.producer}
                {...producerProps}
              />
            )}
          </group.AppField>
          <group.AppField name="year">
            {() => (
              <FormTextField
                label="Year"
                autoCorrect={false}
                keyboardType={YEAR_KEYBOARD}
                returnKeyType="done"
                inputRef={yearInputRef}
                containerStyle={styles.year}
                {...yearProps}
              />
            )}
          </group.AppField>
        </View>
      </>
    );
  },
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm },
  producer: { flex: 2 },
  year: { flex: 1 },
});
