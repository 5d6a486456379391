import {
  useSelector,
  type AnyFormApi,
  type AnyFormState,
  type StandardSchemaV1Issue,
} from "@tanstack/react-form";
import { useFieldContext } from "@/contexts/form-context";

/** The schema's issues by field path, in screen order. A field's own errors are lost when it unmounts; these are not. */
export function getIssuesByPath({
  errorMap,
}: AnyFormState): Record<string, StandardSchemaV1Issue[] | undefined> {
  return errorMap.onDynamic ?? {};
}

/** Whether any field whose path starts with one of pathPrefixes is invalid. */
export function useHasError(
  { store }: Pick<AnyFormApi, "store">,
  pathPrefixes: string[],
): boolean {
  return useSelector(store, (state) =>
    Object.keys(getIssuesByPath(state)).some((path) =>
      pathPrefixes.some((prefix) => path.startsWith(prefix)),
    ),
  );
}

/** The field of the enclosing AppField. */
export function useBoundField<Value>() {
  const { name, form, state, handleChange } = useFieldContext<Value>();
  const error = useSelector(
    form.store,
    (formState) => getIssuesByPath(formState)[name]?.[0]?.message,
  );
  return { path: name, value: state.value, error, setValue: handleChange };
}
