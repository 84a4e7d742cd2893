import { z } from 'zod';
import { formatAmountInput } from '@/domain/amount-input';
import { createAmountField, createTextField } from '@/domain/form-fields';
import { convertToCents } from '@/domain/money';
import { zEventRecord } from '@/services/api/generated/zod.gen';
import type { ValuesOf } from '@/services/api/records';
import type { Region } from '@/utils/formatter';

export const NEW_EVENT_VALUES: ValuesOf<'event'> = {
  title: '',
  clientId: '',
  requestId: null,
  date: '',
  startTime: null,
  endTime: null,
  venueName: '',
  venueAddress: '',
  venueLat: null,
  venueLng: null,
  status: 'inquiry',
  fee: '0.00',
  depositAmount: '0.00',
  depositPaid: false,
  balanceReceivedAmount: '0.00',
  assignedUserIds: [],
  internalNotes: '',
  musicNote: '',
};

const { shape } = zEventRecord;

export const REQUIRED_EVENT_FIELDS = {
  title: createTextField(shape.title, { required: 'Give the event a title.' }),
  clientId: createTextField(shape.clientId, { required: 'Choose or add a client.' }),
  date: createTextField(shape.date, { required: 'Choose a date.' }),
};

export function createEventFormSchema(region: Region) {
  return z
    .object({
      ...REQUIRED_EVENT_FIELDS,
      startTime: createTextField(shape.startTime),
      endTime: createTextField(shape.endTime),
      venueName: createTextField(shape.venueName),
      venueAddress: createTextField(shape.venueAddress),
      venueLat: shape.venueLat.unwrap(),
      venueLng: shape.venueLng.unwrap(),
      status: shape.status,
      fee: createAmountField(region),
      depositAmount: createAmountField(region),
      depositPaid: z.boolean(),
      assignedUserIds: z.array(z.string()),
      internalNotes: createTextField(shape.internalNotes),
    })
    .refine(({ fee, depositAmount }) => convertToCents(depositAmount) <= convertToCents(fee), {
      path: ['depositAmount'],
      message: "The deposit can't be more than the fee.",
      // Also runs while other fields are invalid, so that all errors show at once.
      when: ({ issues }) =>
        !issues.some(({ path }) => path?.[0] === 'fee' || path?.[0] === 'depositAmount'),
    });
}

type EventFormSchema = ReturnType<typeof createEventFormSchema>;

export type EventFormInput = z.input<EventFormSchema>;

export type EventFormValues = z.output<EventFormSchema>;

export function createEventFormInput(event: ValuesOf<'event'>, region: Region): EventFormInput {
  return {
    title: event.title,
    clientId: event.clientId,
    date: event.date,
    startTime: event.startTime ?? '',
    endTime: event.endTime ?? '',
    venueName: event.venueName,
    venueAddress: event.venueAddress,
    venueLat: event.venueLat,
    venueLng: event.venueLng,
    status: event.status,
    fee: formatAmountInput(event.fee, region),
    depositAmount: formatAmountInput(event.depositAmount, region),
    depositPaid: event.depositPaid,
    assignedUserIds: event.assignedUserIds,
    internalNotes: event.internalNotes,
  };
}
