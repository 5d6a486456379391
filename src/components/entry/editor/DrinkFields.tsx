import { useRef, useState } from "react";
import { Keyboard, type TextInput } from "react-native";
import { CategoryChips } from "@/components/form/CategoryChips";
import { FormTextField } from "@/components/form/FormTextField";
import { ProducerYearFields } from "@/components/form/ProducerYearFields";
import { SectionCard } from "@/components/ui/SectionCard";
import { PROPER_NAME_PROPS } from "@/components/ui/TextField";
import type { EntryForm } from "@/hooks/entry/use-entry-editor";
import { useFormSelector } from "@/hooks/form/use-validated-form";
import { ENTRY_CATEGORIES, type EntryCategory } from "@/lib/categories";
import type { DrinkSuggestion } from "@/lib/history/drink-suggestions";
import { DrinkSuggestions } from "./DrinkSuggestions";
import { ValueSuggestions } from "./ValueSuggestions";

type DrinkFieldsProps = {
  form: EntryForm;
  shouldFocusName: boolean;
  onPickDrink: (drink: DrinkSuggestion) => void;
};

export function DrinkFields({
  form,
  shouldFocusName,
  onPickDrink,
}: DrinkFieldsProps) {
  const nameInputRef = useRef<TextInput>(null);
  const producerInputRef = useRef<TextInput>(null);
  const category = useFormSelector(form, (values) => values.category);
  // Not cleared on blur: touching a slider blurs the field, and the slider must not move under the finger.
  const [suggestedField, setSuggestedField] = useState<
    "name" | "producer" | null
  >(null);

  function changeCategory(nextCategory: EntryCategory) {
    form.setFieldValue("category", nextCategory);
    if (form.state.values.name === "") nameInputRef.current?.focus();
  }

  function pickDrink(drink: DrinkSuggestion) {
    form.setFieldValue("name", drink.name);
    form.setFieldValue("category", drink.category ?? "wine");
    form.setFieldValue("producer", (text) =>
      text.trim() ? text : (drink.producer ?? ""),
    );
    form.setFieldValue("year", (text) =>
      text.trim() ? text : String(drink.year ?? ""),
    );
    setSuggestedField(null);
    onPickDrink(drink);
    Keyboard.dismiss();
  }

  return (
    <SectionCard>
      <CategoryChips
        categories={ENTRY_CATEGORIES}
        value={category}
        onChange={changeCategory}
      />
      <FormTextField
        form={form}
        path="name"
        label="Drink name"
        placeholder={
          category === "flight" ? "A title for the flight" : undefined
        }
        {...PROPER_NAME_PROPS}
        inputRef={nameInputRef}
        autoFocus={shouldFocusName}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={() => setSuggestedField("name")}
        onSubmitEditing={() => producerInputRef.current?.focus()}
      />
      {suggestedField === "name" && category !== "flight" && (
        <DrinkSuggestions form={form} onPick={pickDrink} />
      )}
      <ProducerYearFields
        form={form}
        producer={{
          path: "producer",
          inputRef: producerInputRef,
          onChangeText: () => setSuggestedField("producer"),
        }}
        year={{
          path: "year",
          label: "Year",
          onChangeText: () => setSuggestedField(null),
        }}
      />
      {suggestedField === "producer" && (
        <ValueSuggestions
          form={form}
          field="producer"
          onPick={() => setSuggestedField(null)}
        />
      )}
    </SectionCard>
  );
}
