import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect } from 'react';
import {
  useController,
  useForm,
  useFormState,
  type Control,
  type FieldPathByValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import * as v from 'valibot';

import { registerUnsavedInput } from '@/stores/unsavedInputStore';

export type Form<Values extends FieldValues> = Pick<
  UseFormReturn<Values>,
  'clearErrors' | 'resetField' | 'setFocus'
> & {
  control: Control<Values, unknown, unknown>;
};

/** Validates on submit, and then focuses the first invalid field. */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: v.GenericSchema<unknown, Output>,
  initialValues: Values,
) {
  const { control, clearErrors, resetField, setFocus, handleSubmit, reset } = useForm<
    Values,
    unknown,
    Output
  >({
    resolver: valibotResolver(schema as v.GenericSchema<Values, Output>),
    // The form is reset if these change.
    values: initialValues,
    reValidateMode: 'onSubmit',
  });
  const { isDirty } = useFormState({ control });
  useEffect(() => (isDirty ? registerUnsavedInput() : undefined), [isDirty]);
  const form = { control, clearErrors, resetField, setFocus } as Form<Values>;
  return { form, hasChanges: isDirty, handleSubmit, reset };
}

export type FormField<Value> = ReturnType<typeof useFormField<FieldValues, Value>>;

/** A field's error stays until its value changes. */
export function useFormField<Values extends FieldValues, Value>(
  form: Form<Values>,
  name: FieldPathByValue<Values, Value>,
) {
  const { field, fieldState, formState } = useController({ control: form.control, name });
  return {
    value: field.value as Value,
    isDirty: fieldState.isDirty,
    setValue(value: Value) {
      field.onChange(value);
      if (fieldState.invalid) form.clearErrors(name);
    },
    inputProps: {
      ref: field.ref,
      error: fieldState.error?.message,
      attemptCount: formState.submitCount,
    },
  };
}
