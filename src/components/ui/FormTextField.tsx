import type { FieldPathByValue, FieldValues } from 'react-hook-form';

import { useFormField, type Form } from '@/hooks/forms/useSchemaForm';

import { TextField, type TextFieldProps } from './TextField';

export interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  form: Form<Values>;
  name: FieldPathByValue<Values, string>;
}

export function FormTextField<Values extends FieldValues>({
  form,
  name,
  ...props
}: FormTextFieldProps<Values>) {
  const { value, setValue, inputProps } = useFormField<Values, string>(form, name);
  return <TextField {...props} {...inputProps} value={value} onChangeText={setValue} />;
}
