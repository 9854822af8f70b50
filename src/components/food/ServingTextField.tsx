import type { FieldValues } from 'react-hook-form';

import { FormTextField, type FormTextFieldProps } from '@/components/ui/FormTextField';

export function ServingTextField<Values extends FieldValues>(
  props: Omit<FormTextFieldProps<Values>, 'label'>,
) {
  return (
    <FormTextField
      label="Serving"
      placeholder="Such as “1 bowl”"
      autoCapitalize="none"
      {...props}
    />
  );
}
