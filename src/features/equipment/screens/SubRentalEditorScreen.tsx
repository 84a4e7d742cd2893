import { Controller } from 'react-hook-form';
import { AmountField } from '@/components/form/AmountField';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useConfirm } from '@/hooks/useConfirm';
import { useSaveMutations } from '@/hooks/useSaveMutations';
import { FormLayout } from '@/layouts/FormLayout';
import { MissingRecordLayout } from '@/layouts/MissingRecordLayout';
import { draftDelete } from '@/sync/mutation-drafts';
import { navigateBack } from '@/utils/navigation';
import { LinkedItemField } from '../components/LinkedItemField';
import { MarginPreview } from '../components/MarginPreview';
import { QuantityField } from '../components/QuantityField';
import { useSubRentalForm } from '../hooks/useSubRentalForm';

export function SubRentalEditorScreen() {
  const { editor, form } = useSubRentalForm();
  const confirmAction = useConfirm();
  const saveMutations = useSaveMutations();
  if (editor.isMissing) return <MissingRecordLayout recordName="sub-rental" />;

  async function deleteSubRental() {
    const isConfirmed = await confirmAction({
      title: `Delete ${editor.initialValues.description}?`,
      message: "It leaves the packing list too. The event's fee stays the same.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const typedValues = form.getValues();
    // A clean form closes without asking about unsaved changes.
    form.reset();
    if (await saveMutations([draftDelete('subRental', editor.recordId)])) navigateBack();
    else form.reset(typedValues, { keepDefaultValues: true });
  }

  const { control } = form;
  return (
    <FormLayout
      title={editor.originalRecord ? 'Edit sub-rental' : 'New sub-rental'}
      form={form}
      submitLabel="Save sub-rental"
      onSubmit={async (values) => {
        await editor.saveRecord(values);
        navigateBack();
      }}
    >
      <TextField
        control={control}
        name="description"
        label="Item"
        placeholder="Moving head, photo booth…"
      />
      <TextField control={control} name="supplier" label="Supplier" autoCapitalize="words" />
      <QuantityField control={control} name="quantity" label="Quantity" />
      <AmountField control={control} name="supplierCost" label="Supplier cost, per unit" />
      <AmountField
        control={control}
        name="clientPrice"
        label="Client price, in total"
        hint="Counts as part of the event's fee, not on top."
      />
      <MarginPreview control={control} />

      <SectionHeader title="Your own equipment" />
      <Controller
        control={control}
        name="itemId"
        render={({ field }) => <LinkedItemField itemId={field.value} onChange={field.onChange} />}
      />
      {editor.originalRecord && (
        <Button label="Delete sub-rental" variant="danger" onPress={() => void deleteSubRental()} />
      )}
    </FormLayout>
  );
}
