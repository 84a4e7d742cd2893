import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { FormSheet } from '@/components/sheets/FormSheet';
import { Button } from '@/components/ui/Button';
import { showErrorToast } from '@/components/ui/error-toast';
import { Text } from '@/components/ui/Text';
import { assignmentFormSchema } from '../utils/equipment-forms';
import { QuantityField } from './QuantityField';

interface AssignmentSheetProps {
  name: string;
  /** A pack's contents, or an item's notes. */
  description: string;
  quantity: number;
  /** Quantity 0 removes the assignment. */
  onSave: (quantity: number) => Promise<void>;
  onClose: () => void;
}

export function AssignmentSheet({
  name,
  description,
  quantity,
  onSave,
  onClose,
}: AssignmentSheetProps) {
  const form = useForm({
    resolver: zodResolver(assignmentFormSchema),
    defaultValues: { quantity: String(quantity) },
  });

  function removeAssignment() {
    onSave(0).then(onClose, showErrorToast);
  }

  return (
    <FormSheet
      title={name}
      form={form}
      submitLabel="Save quantity"
      onSubmit={(values) => onSave(values.quantity)}
      onClose={onClose}
      footer={<Button label="Remove from this event" variant="danger" onPress={removeAssignment} />}
    >
      {description ? <Text color="secondary">{description}</Text> : null}
      <QuantityField control={form.control} name="quantity" label="Quantity" />
    </FormSheet>
  );
}
