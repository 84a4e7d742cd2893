import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { IconButton } from '@/components/ui/IconButton';
import { TextField, type TextFieldProps } from './TextField';

type PasswordFieldProps<Values extends FieldValues> = TextFieldProps<Values> & {
  /** Makes the phone suggest a password in place of filling in the saved one. */
  isNew?: boolean;
};

export function PasswordField<Values extends FieldValues>({
  isNew = false,
  ...props
}: PasswordFieldProps<Values>) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      icon="lock-closed-outline"
      placeholder={isNew ? 'At least 8 characters' : 'Your password'}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide password' : 'Show password'}
          color="secondary"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
