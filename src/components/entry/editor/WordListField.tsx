import { ChipInput } from "@/components/form/ChipInput";
import { ScrollAnchor } from "@/components/form/ScrollAnchor";
import type { EntryForm } from "@/hooks/entry/use-entry-editor";
import { useFormSelector } from "@/hooks/form/use-validated-form";
import { useHistoryIndex } from "@/hooks/history/use-history-index";
import {
  findDrinkTastings,
  rankWordCandidates,
} from "@/lib/history/suggestions";
import type { Entry } from "@/lib/types";
import type { WordField } from "@/lib/word-list";

type WordListFieldProps = {
  form: EntryForm;
  field: WordField;
  pickedDrink?: Entry;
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
    return findDrinkTastings(historyIndex, name, producer).flatMap(
      (entry) => entry.flavors,
    );
  });
  return (
    <ScrollAnchor name={field}>
      <ChipInput
        field={field}
        value={value}
        candidates={rankWordCandidates(
          historyIndex,
          field,
          category,
          earlierFlavors,
        )}
        onChange={(nextValue) => form.setFieldValue(field, nextValue)}
      />
    </ScrollAnchor>
  );
}
