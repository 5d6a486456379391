import { ChipInput } from "@/components/form/ChipInput";
import { ScrollAnchor } from "@/components/form/ScrollAnchor";
import type { EntryForm } from "@/hooks/entry/use-entry-editor";
import { useFormSelector } from "@/hooks/form/use-validated-form";
import { useHistoryIndex } from "@/hooks/history/use-history-index";
import type { DrinkSuggestion } from "@/lib/history/drink-suggestions";
import { findDrinkTastings } from "@/lib/history/drink-tastings";
import { rankWords } from "@/lib/history/value-suggestions";
import type { WordField } from "@/lib/word-list";

type WordListFieldProps = {
  form: EntryForm;
  field: WordField;
  pickedDrink?: DrinkSuggestion;
};

export function WordListField({
  form,
  field,
  pickedDrink,
}: WordListFieldProps) {
  const historyIndex = useHistoryIndex();
  const value = useFormSelector(form, (values) => values[field]);
  const category = useFormSelector(form, (values) => values.category);
  const earlierFlavors = useFormSelector(form, (values) => {
    if (field !== "flavors") return [];
    const { name, producer } =
      pickedDrink?.name === values.name ? pickedDrink : values;
    return findDrinkTastings(historyIndex, {
      name,
      producer,
      category: null,
    }).flatMap(({ entry }) => entry.flavors);
  });
  return (
    <ScrollAnchor name={field}>
      <ChipInput
        field={field}
        value={value}
        candidates={rankWords(
          historyIndex,
          field,
          category === "flight" ? null : category,
          earlierFlavors,
        )}
        onChange={(nextValue) => form.setFieldValue(field, nextValue)}
      />
    </ScrollAnchor>
  );
}
