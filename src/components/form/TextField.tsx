import { useController, type FieldValues } from 'react-hook-form';
import { KeyboardController } from 'react-native-keyboard-controller';
import { Input, type InputProps } from '@/components/ui/Input';
import type { FormFieldProps } from './field-props';
import { FieldFrame } from './FieldFrame';

export type TextFieldProps<Values extends FieldValues> = FormFieldProps<Values, string> &
  InputProps;

export const EMAIL_INPUT_PROPS: InputProps = {
  icon: 'mail-outline',
  keyboardType: 'email-address',
  autoCapitalize: 'none',
  autoCorrect: false,
};

export const PHONE_INPUT_PROPS: InputProps = { icon: 'call-outline', keyboardType: 'phone-pad' };

export const NAME_INPUT_PROPS: InputProps = {
  icon: 'person-outline',
  autoCapitalize: 'words',
  autoComplete: 'name',
};

/** The return key closes the keyboard. */
export const LAST_FIELD_PROPS: InputProps = {
  returnKeyType: 'done',
  submitBehavior: 'blurAndSubmit',
  onSubmitEditing: undefined,
};

const NEXT_FIELD_PROPS: InputProps = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

/** The return key moves to the next field. A form's last field overrides it. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: TextFieldProps<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} errorMessage={error?.message}>
      <Input
        ref={ref}
        aria-label={label}
        value={value}
        hasError={error !== undefined}
        onChangeText={onChange}
        onBlur={onBlur}
        {...(inputProps.multiline ? {} : NEXT_FIELD_PROPS)}
        {...inputProps}
      />
    </FieldFrame>
  );
}
