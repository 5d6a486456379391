import { useEditorSession } from "@/contexts/editor-session-context";
import { useAppStore } from "@/hooks/use-store";
import type { EntryFormValues } from "@/lib/form/entry-form";
import {
  getPickChanges,
  TYPED_FIELDS,
  type TypedField,
} from "@/lib/form/pick-drink";
import type { DrinkSuggestion } from "@/lib/history/drink-suggestions";
import { selectIsPro } from "@/store/entitlement/entitlement-selectors";
import { useEntryForm } from "./use-entry-form";

/** Applies a suggestion to the entry, or to the glass at glassIndex, and records what the user typed there. */
export function useDrinkPick(glassIndex: number | null) {
  const form = useEntryForm();
  const store = useAppStore();
  const { entryId, typedFieldKeys } = useEditorSession();

  function getFieldKey(field: TypedField) {
    const drinkId =
      glassIndex === null
        ? entryId
        : form.state.values.flightItems[glassIndex]?.id;
    return `${drinkId}.${field}`;
  }

  return {
    recordTyping(field: TypedField, text: string) {
      if (text.trim()) typedFieldKeys.add(getFieldKey(field));
      else typedFieldKeys.delete(getFieldKey(field));
    },
    pickDrink(suggestion: DrinkSuggestion) {
      const changes = getPickChanges(form.state.values, suggestion, {
        glassIndex,
        typedFields: TYPED_FIELDS.filter((field) =>
          typedFieldKeys.has(getFieldKey(field)),
        ),
        canChangeLink: selectIsPro(store.getState()),
      });
      for (const [field, value] of Object.entries(changes))
        form.setFieldValue(field as keyof EntryFormValues, value);
    },
  };
}
