import { useSelector } from "@tanstack/react-form";
import isEqual from "fast-deep-equal";
import { useTypedAppFormContext } from "@/contexts/form-context";
import type { EntryFormValues } from "@/lib/form/entry-form";

const FORM_TYPE = { defaultValues: {} as EntryFormValues };

/** The form of the enclosing entry editor. */
export function useEntryForm() {
  return useTypedAppFormContext(FORM_TYPE);
}

/** Renders the caller again only when the selected value changes. */
export function useEntryValues<Selected>(
  selectValue: (values: EntryFormValues) => Selected,
): Selected {
  const { store } = useEntryForm();
  return useSelector(store, ({ values }) => selectValue(values), {
    compare: isEqual,
  });
}
