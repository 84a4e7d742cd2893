import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { TextField } from '@/components/form/TextField';
import { useRecordEditor } from '@/hooks/useRecordEditor';
import { FormLayout } from '@/layouts/FormLayout';
import { MissingRecordLayout } from '@/layouts/MissingRecordLayout';
import { navigateBack } from '@/utils/navigation';
import { showToast } from '@/utils/toast';
import { CategoryField } from '../components/CategoryField';
import { QuantityField } from '../components/QuantityField';
import { createItemFormInput, itemFormSchema, NEW_ITEM_VALUES } from '../utils/equipment-forms';

export function ItemEditorScreen() {
  const { itemId, refusedMutationId } = useLocalSearchParams<{
    itemId?: string;
    refusedMutationId?: string;
  }>();
  const editor = useRecordEditor({
    entityType: 'equipmentItem',
    recordId: itemId,
    defaultValues: NEW_ITEM_VALUES,
    refusedMutationId,
  });
  const form = useForm({
    resolver: zodResolver(itemFormSchema),
    defaultValues: createItemFormInput(editor.initialValues),
  });
  if (editor.isMissing) return <MissingRecordLayout recordName="item" />;

  const { control } = form;
  return (
    <FormLayout
      title={editor.originalRecord ? 'Edit item' : 'New item'}
      form={form}
      submitLabel="Save item"
      onSubmit={async (values) => {
        await editor.saveRecord(values);
        navigateBack();
        if (!editor.originalRecord) showToast('Added to your inventory');
      }}
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="Speaker, mixer, uplight…"
      />
      <CategoryField control={control} name="category" label="Category" />
      <QuantityField control={control} name="quantityOwned" label="Quantity owned" />
      <TextField
        control={control}
        name="serial"
        label="Serial number"
        icon="barcode-outline"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField control={control} name="notes" label="Notes" multiline />
    </FormLayout>
  );
}
