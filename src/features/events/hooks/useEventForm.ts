import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { settleDeposit } from '@/domain/payments';
import { useConfirm } from '@/hooks/useConfirm';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecordEditor } from '@/hooks/useRecordEditor';
import { navigateBack } from '@/utils/navigation';
import { STATUS_CONFIRMATIONS } from '../constants/status-confirmations';
import {
  createEventFormInput,
  createEventFormSchema,
  NEW_EVENT_VALUES,
  type EventFormInput,
  type EventFormValues,
} from '../utils/event-form';
import { useRequestConversion } from './useRequestConversion';

export type EventForm = UseFormReturn<EventFormInput, unknown, EventFormValues>;

type EventEditorParams = {
  eventId?: string;
  refusedMutationId?: string;
  /** Initial values of a new event. */
  clientId?: string;
  date?: string;
  /** The request that a new event is converted from. */
  requestId?: string;
};

export function useEventForm() {
  const {
    eventId,
    refusedMutationId,
    clientId = '',
    date = '',
    requestId,
  } = useLocalSearchParams<EventEditorParams>();
  const { region } = useFormatter();
  const confirmAction = useConfirm();
  const conversion = useRequestConversion(requestId, clientId);
  const editor = useRecordEditor({
    entityType: 'event',
    recordId: eventId,
    defaultValues: { ...NEW_EVENT_VALUES, clientId, date, ...conversion?.eventValues },
    refusedMutationId,
  });
  const schema = useMemo(() => createEventFormSchema(region), [region]);
  const form: EventForm = useForm({
    resolver: zodResolver(schema),
    defaultValues: createEventFormInput(editor.initialValues, region),
  });

  async function saveEvent(values: EventFormValues) {
    const { originalRecord } = editor;
    const isStatusChanged = originalRecord !== undefined && values.status !== originalRecord.status;
    if (isStatusChanged && !(await confirmAction(STATUS_CONFIRMATIONS[values.status]))) return;

    const isDepositSettled = originalRecord?.depositPaid === false && values.depositPaid;
    const payment = isDepositSettled
      ? settleDeposit({ ...originalRecord, ...values, depositPaid: false })
      : {};
    await editor.saveRecord(
      { ...values, ...payment },
      conversion?.createRelatedDrafts(editor.recordId, values.clientId),
    );
    if (originalRecord) navigateBack();
    else router.replace(`/events/${editor.recordId}`);
  }

  return { editor, form, newClient: conversion?.newClient, saveEvent };
}
