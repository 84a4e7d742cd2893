import type { Control, FieldValues } from 'react-hook-form';
import { EMAIL_INPUT_PROPS, PHONE_INPUT_PROPS, TextField } from '@/components/form/TextField';
import type { ClientFormInput } from '@/domain/client-form';

export function ClientFields({
  control,
}: {
  control: Control<ClientFormInput, unknown, FieldValues>;
}) {
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Name"
        icon="person-outline"
        autoCapitalize="words"
        autoComplete="name"
      />
      <TextField
        control={control}
        name="company"
        label="Company"
        icon="business-outline"
        autoCapitalize="words"
        autoComplete="organization"
      />
      <TextField
        control={control}
        name="phone"
        label="Phone"
        autoComplete="tel"
        {...PHONE_INPUT_PROPS}
      />
      <TextField
        control={control}
        name="email"
        label="E-mail"
        autoComplete="email"
        {...EMAIL_INPUT_PROPS}
      />
    </>
  );
}
