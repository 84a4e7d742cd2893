import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecordEditor } from '@/hooks/useRecordEditor';
import { useRecord } from '@/hooks/useRecords';
import { createSubRentalFormInput, createSubRentalFormSchema } from '../utils/equipment-forms';

type SubRentalEditorParams = {
  subRentalId?: string;
  refusedMutationId?: string;
  /** Initial values of a new sub-rental. */
  eventId?: string;
  itemId?: string;
  quantity?: string;
};

export function useSubRentalForm() {
  const params = useLocalSearchParams<SubRentalEditorParams>();
  const { region } = useFormatter();
  const item = useRecord('equipmentItem', params.itemId);
  const editor = useRecordEditor({
    entityType: 'subRental',
    recordId: params.subRentalId,
    refusedMutationId: params.refusedMutationId,
    defaultValues: {
      eventId: params.eventId ?? '',
      itemId: item?.id ?? null,
      description: item?.name ?? '',
      supplier: '',
      quantity: Number(params.quantity ?? 1),
      supplierCost: '0.00',
      clientPrice: '0.00',
    },
  });
  // The server refuses a link to a deleted item, and the form could not show or clear it.
  const itemId = useRecord('equipmentItem', editor.initialValues.itemId)?.id ?? null;
  const schema = useMemo(() => createSubRentalFormSchema(region), [region]);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: createSubRentalFormInput({ ...editor.initialValues, itemId }, region),
  });
  return { editor, form };
}
