import {
  getBy,
  revalidateLogic,
  useForm,
  useSelector,
  type DeepKeysOfType,
  type DeepValue,
  type StandardSchemaV1,
} from "@tanstack/react-form";
import isEqual from "fast-deep-equal";

/** A form that shows schema's errors from the first submission on, and then follows every change. */
export function useValidatedForm<Values>(
  defaultValues: Values,
  schema: StandardSchemaV1<Values, unknown>,
) {
  return useForm({
    defaultValues,
    canSubmitWhenInvalid: true,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
  });
}

export type ValidatedForm<Values> = ReturnType<typeof useValidatedForm<Values>>;

/** Submits form for validation; resolves with undefined when every field is valid. */
export async function findFirstInvalidPath<Values>(
  form: ValidatedForm<Values>,
): Promise<string | undefined> {
  await form.handleSubmit();
  return Object.keys(form.state.errorMap.onDynamic ?? {})[0];
}

/** Renders the caller again only when the selected value changes. */
export function useFormSelector<Values, Selected>(
  form: ValidatedForm<Values>,
  selectValue: (values: Values) => Selected,
): Selected {
  return useSelector(form.store, (state) => selectValue(state.values), {
    compare: isEqual,
  });
}

export function useFieldError<Values>(
  form: ValidatedForm<Values>,
  path: string,
): string | undefined {
  return useSelector(
    form.store,
    (state) => state.errorMap.onDynamic?.[path]?.[0]?.message,
  );
}

/** Subscribes by path, without a field instance, so removing a flight item has no field state to shift. */
export function useFormField<Values, Value>(
  form: ValidatedForm<Values>,
  path: DeepKeysOfType<Values, Value>,
) {
  return {
    value: useFormSelector(form, (values): Value => getBy(values, path)),
    error: useFieldError(form, path),
    setValue: (value: Value) =>
      form.setFieldValue(path, value as DeepValue<Values, typeof path>),
  };
}
