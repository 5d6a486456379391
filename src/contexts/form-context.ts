import { createFormHook, createFormHookContexts } from "@tanstack/react-form";

export const { fieldContext, formContext, useFieldContext } =
  createFormHookContexts();

// No components are registered: a field component is a child of form.AppField and calls useBoundField.
export const { useAppForm, useTypedAppFormContext, withFieldGroup } =
  createFormHook({
    fieldContext,
    formContext,
    fieldComponents: {},
    formComponents: {},
  });
