import { useController, type FieldValues } from 'react-hook-form';
import type { FormFieldProps } from '@/components/form/field-props';
import { SelectField } from '@/components/form/SelectField';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useRecord } from '@/hooks/useRecords';
import { ClientPicker } from './ClientPicker';

interface ClientFieldProps<Values extends FieldValues> extends FormFieldProps<Values, string> {
  isOptional?: boolean;
  /** A client that is created when the form is saved. */
  newClient?: { id: string; name: string };
}

/** The value is a client's id, or empty. */
export function ClientField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isOptional,
  newClient,
}: ClientFieldProps<Values>) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const client = useRecord('client', value);
  const newClientText =
    newClient && newClient.id === value ? `${newClient.name} (new client)` : undefined;
  const picker = useDisclosure();

  return (
    <>
      <SelectField
        ref={ref}
        label={label}
        hint={hint}
        errorMessage={error?.message}
        icon="person-outline"
        valueText={client?.name ?? newClientText}
        placeholder="Choose a client"
        onPress={picker.open}
        onClear={isOptional ? () => onChange('') : undefined}
      />
      {picker.isOpen && <ClientPicker onSelect={onChange} onClose={picker.close} />}
    </>
  );
}
