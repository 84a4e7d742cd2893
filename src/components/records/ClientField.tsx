import { useWatch, type FieldValues } from 'react-hook-form';
import { PickerField, type OptionalFieldProps } from '@/components/form/PickerField';
import { useRecord } from '@/hooks/useRecords';
import { ClientPicker } from './ClientPicker';

interface ClientFieldProps<Values extends FieldValues> extends OptionalFieldProps<Values> {
  /** A client that is created when the form is saved. */
  newClient?: { id: string; name: string };
}

/** The value is a client's id, or empty. */
export function ClientField<Values extends FieldValues>(props: ClientFieldProps<Values>) {
  const { newClient, ...fieldProps } = props;
  const clientId = useWatch({ control: props.control, name: props.name });
  const client = useRecord('client', clientId);
  const newClientText =
    newClient && newClient.id === clientId ? `${newClient.name} (new client)` : undefined;

  return (
    <PickerField
      {...fieldProps}
      icon="person-outline"
      placeholder="Choose a client"
      formatValue={() => client?.name ?? newClientText}
      renderPicker={({ onChange, onClose }) => (
        <ClientPicker onSelect={onChange} onClose={onClose} />
      )}
    />
  );
}
