import type { AnyFormApi } from "@tanstack/react-form";
import { useEffect } from "react";
import { useServices } from "@/contexts/runtime-context";
import { useAppStore } from "@/hooks/use-store";
import { toCalendarDate } from "@/lib/dates";
import type { EntryFormValues } from "@/lib/form/entry-form";
import { readClock } from "@/store/clock/clock-thunks";
import type { EditorSession } from "@/store/entries/editor-session";

/** Moves a new entry's default date to the current day, up to and including the form's first change. */
export function useDateRollover(
  form: AnyFormApi,
  { followsCurrentDate, initialValues }: EditorSession,
  onDefaultsChange: (values: EntryFormValues) => void,
) {
  const store = useAppStore();
  const { getCurrentTime } = useServices();

  useEffect(() => {
    if (!followsCurrentDate) return;
    let defaultDate = initialValues.tastedOn;
    let wasUntouched = form.state.isDefaultValue;

    function updateDate() {
      const tastedOn = wasUntouched
        ? toCalendarDate(getCurrentTime())
        : defaultDate;
      if (tastedOn !== defaultDate) {
        // The first change can itself be the choice of a date.
        const isDateChosen = form.state.values.tastedOn !== defaultDate;
        const defaultValues = { ...initialValues, tastedOn };
        defaultDate = tastedOn;
        // The form needs the new defaults before the next render passes them, or it would count as changed.
        form.update({ ...form.options, defaultValues });
        onDefaultsChange(defaultValues);
        if (!isDateChosen) form.setFieldValue("tastedOn", tastedOn);
        store.dispatch(readClock());
      }
      wasUntouched = form.state.isDefaultValue;
    }

    const formSubscription = form.store.subscribe(updateDate);
    const unsubscribeFromClock = store.subscribe(updateDate);
    return () => {
      formSubscription.unsubscribe();
      unsubscribeFromClock();
    };
  }, [
    followsCurrentDate,
    form,
    getCurrentTime,
    initialValues,
    onDefaultsChange,
    store,
  ]);
}
