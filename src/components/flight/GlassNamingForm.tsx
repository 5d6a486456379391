import { createRef, useState } from "react";
import { View, type TextInput } from "react-native";
import { FormScoreBadge } from "@/components/entry/editor/FormScoreBadge";
import {
  IdentityFields,
  NEXT_FIELD_PROPS,
} from "@/components/form/IdentityFields";
import { AppText } from "@/components/ui/AppText";
import { SectionCard } from "@/components/ui/SectionCard";
import type { TextFieldProps } from "@/components/ui/TextField";
import { useEntryForm, useEntryValues } from "@/hooks/entry/use-entry-form";
import { createStylesHook } from "@/hooks/use-theme-tokens";
import { getGlassName } from "@/lib/drink/tasting";
import { layout } from "@/styles/layout";
import { MIN_TOUCH_SIZE, SPACING } from "@/styles/tokens";

/** Every glass's number, score, name, producer and year. Return moves to the next field, across glasses. */
export function GlassNamingForm() {
  const styles = useStyles();
  const form = useEntryForm();
  const positions = useEntryValues(({ flightItems }) =>
    flightItems.map(({ position }) => position),
  );
  const [firstUnnamedIndex] = useState(() =>
    form.state.values.flightItems.findIndex(({ name }) => name === ""),
  );
  const nameInputRefs = positions.map(() => createRef<TextInput>());

  return (
    <SectionCard isList>
      {positions.map((position, index) => {
        const glass = { index, name: getGlassName(position) };
        const nextInputRef = nameInputRefs[index + 1];
        const getFieldProps = (label: string): TextFieldProps => ({
          label: undefined,
          placeholder: label,
          accessibilityLabel: `${label} of ${glass.name}`,
          style: styles.input,
        });

        return (
          <View key={`${position} ${index}`} style={styles.row}>
            <View style={styles.number}>
              <AppText aria-hidden variant="titleLarge">
                {position}
              </AppText>
              <FormScoreBadge glass={glass} diameter={36} />
            </View>
            <View style={layout.fill}>
              <IdentityFields
                form={form}
                fields={`flightItems[${index}]`}
                nameProps={{
                  ...getFieldProps("Name"),
                  inputRef: nameInputRefs[index],
                  autoFocus: index === firstUnnamedIndex,
                }}
                producerProps={getFieldProps("Producer")}
                yearProps={{
                  ...getFieldProps("Year"),
                  ...(nextInputRef && {
                    ...NEXT_FIELD_PROPS,
                    onSubmitEditing: () => nextInputRef.current?.focus(),
                  }),
                }}
              />
            </View>
          </View>
        );
      })}
    </SectionCard>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: "row",
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingTop: 2,
    paddingBottom: 6,
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
  },
  number: { alignItems: "center", justifyContent: "space-evenly" },
  input: { minHeight: MIN_TOUCH_SIZE },
}));
