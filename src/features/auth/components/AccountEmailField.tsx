import type { FieldValues } from 'react-hook-form';
import { EMAIL_INPUT_PROPS, TextField, type TextFieldProps } from '@/components/form/TextField';

export function AccountEmailField<Values extends FieldValues>(
  props: Omit<TextFieldProps<Values>, 'label'>,
) {
  return (
    <TextField
      label="E-mail"
      placeholder="you@example.com"
      autoComplete="email"
      // iOS pairs a saved password with the field of this type.
      textContentType="username"
      {...EMAIL_INPUT_PROPS}
      {...props}
    />
  );
}
