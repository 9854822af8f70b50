import { TextField, type TextFieldProps } from '@/components/ui/TextField';

export function ServingTextField(props: Omit<TextFieldProps, 'label'>) {
  return (
    <TextField label="Serving" placeholder="Such as “1 bowl”" autoCapitalize="none" {...props} />
  );
}
