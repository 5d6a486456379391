import { createFieldMap } from "@tanstack/react-form";
import { useState, type RefObject } from "react";
import { Keyboard, StyleSheet, View, type TextInput } from "react-native";
import { FormTextField } from "@/components/form/FormTextField";
import { IdentityFields } from "@/components/form/IdentityFields";
import { AppText } from "@/components/ui/AppText";
import { useDrinkPick } from "@/hooks/entry/use-drink-pick";
import { useEntryForm } from "@/hooks/entry/use-entry-form";
import { EMPTY_DRINK_VALUES } from "@/lib/form/drink-form";
import type { DrinkSuggestion } from "@/lib/history/drink-suggestions";
import { layout } from "@/styles/layout";
import { MIN_TOUCH_SIZE, SPACING } from "@/styles/tokens";
import { DrinkSuggestions } from "./DrinkSuggestions";
import { FormScoreBadge } from "./FormScoreBadge";
import { ScoreFields } from "./ScoreFields";

const ENTRY_FIELD_PATHS = createFieldMap(EMPTY_DRINK_VALUES);

/** A glass by its index in flightItems and its automatic name. */
export type GlassReference = { index: number; name: string };

type DrinkFieldsProps = {
  /** Omit it for the entry's own drink. */
  glass?: GlassReference;
  nameInputRef: RefObject<TextInput | null>;
  shouldFocusName: boolean;
};

/** Every field of one drink, for a single entry and a glass alike. */
export function DrinkFields({
  glass,
  nameInputRef,
  shouldFocusName,
}: DrinkFieldsProps) {
  const glassIndex = glass ? glass.index : null;
  const form = useEntryForm();
  const { pickDrink, recordTyping } = useDrinkPick(glassIndex);
  const [typedField, setTypedField] = useState<"name" | "producer" | null>(
    null,
  );
  const fields = glass
    ? (`flightItems[${glass.index}]` as const)
    : ENTRY_FIELD_PATHS;
  const pathPrefix = glass ? (`flightItems[${glass.index}].` as const) : "";
  const nameSuffix = glass ? ` of ${glass.name}` : "";

  function handlePickDrink(suggestion: DrinkSuggestion) {
    pickDrink(suggestion);
    setTypedField(null);
    Keyboard.dismiss();
  }

  function handlePickProducer(producer: string) {
    form.setFieldValue(`${pathPrefix}producer`, producer);
    setTypedField(null);
  }

  return (
    <>
      <IdentityFields
        form={form}
        fields={fields}
        nameProps={{
          label: glass ? `Name${nameSuffix}` : "Drink name",
          inputRef: nameInputRef,
          autoFocus: shouldFocusName,
          onChangeText: () => setTypedField("name"),
        }}
        producerProps={{
          accessibilityLabel: `Producer${nameSuffix}`,
          onChangeText: () => setTypedField("producer"),
        }}
        yearProps={{
          accessibilityLabel: `Year${nameSuffix}`,
          onChangeText: (text) => recordTyping("year", text),
        }}
      />
      <View style={styles.suggestions}>
        <DrinkSuggestions
          glassIndex={glassIndex}
          typedField={typedField}
          onPickDrink={handlePickDrink}
          onPickProducer={handlePickProducer}
        />
      </View>
      <View style={styles.scores}>
        <ScoreFields form={form} fields={fields} nameSuffix={nameSuffix} />
      </View>
      <View style={layout.row}>
        <form.AppField name={`${pathPrefix}abv`}>
          {() => (
            <FormTextField
              label="ABV %"
              accessibilityLabel={`ABV${nameSuffix}`}
              inputMode="decimal"
              onChangeText={(text) => recordTyping("abv", text)}
              containerStyle={layout.fill}
              style={styles.abv}
            />
          )}
        </form.AppField>
        <AppText aria-hidden variant="titleLarge" maxFontSizeMultiplier={1.3}>
          {glass?.name ?? "Overall"}
        </AppText>
        <FormScoreBadge glass={glass} diameter={46} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Reserved with or without suggestions, so that they never move a score.
  suggestions: { height: MIN_TOUCH_SIZE, justifyContent: "center" },
  scores: { marginHorizontal: -SPACING.sm, marginTop: -SPACING.sm },
  abv: { width: 96 },
});
