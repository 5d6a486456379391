import type { EntryForm } from "@/hooks/use-entry-editor";
import { useHistoryIndex } from "@/hooks/use-history-index";
import { useFormSelector } from "@/hooks/use-validated-form";
import {
  findDrinkTastings,
  rankWordCandidates,
} from "@/lib/history/suggestions";
import type { Entry } from "@/lib/types";
import type { WordField } from "@/lib/word-list";
import { ChipInput } from "../../form/ChipInput";
import { ScrollAnchor } from "../../form/ScrollAnchor";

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
