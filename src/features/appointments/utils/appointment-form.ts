import { z } from 'zod';
import { getAppointmentSchedule, getAppointmentTimes } from '@/domain/appointments';
import { createTextField } from '@/domain/form-fields';
import { zAppointmentRecord } from '@/services/api/generated/zod.gen';
import type { ValuesOf } from '@/services/api/records';
import { convertMinutesToTime, getLocalDate } from '@/utils/dates';

const DEFAULT_START_HOUR = 10;
const LAST_START_HOUR = 23;

const { shape } = zAppointmentRecord;

export const appointmentFormSchema = z
  .object({
    title: createTextField(shape.title, { required: 'Give the appointment a title.' }),
    kind: shape.kind,
    clientId: createTextField(shape.clientId),
    contactName: createTextField(shape.contactName),
    date: z.string(),
    startTime: z.string(),
    endTime: z.string(),
    location: createTextField(shape.location),
    notes: createTextField(shape.notes),
  })
  .transform(({ date, startTime, endTime, ...values }) => ({
    ...values,
    ...getAppointmentTimes({ date, startTime, endTime }),
    contactName: values.clientId ? null : values.contactName,
  }));

export type AppointmentFormInput = z.input<typeof appointmentFormSchema>;

export type AppointmentFormValues = z.output<typeof appointmentFormSchema>;

/** Lasts one hour, from the next full hour if `date` is today. */
export function createNewAppointmentValues(
  now: Date,
  date = getLocalDate(now),
): ValuesOf<'appointment'> {
  const startHour =
    date === getLocalDate(now) ? Math.min(now.getHours() + 1, LAST_START_HOUR) : DEFAULT_START_HOUR;
  return {
    title: '',
    kind: 'prospecting',
    clientId: null,
    contactName: null,
    location: '',
    notes: '',
    ...getAppointmentTimes({
      date,
      startTime: convertMinutesToTime(startHour * 60),
      endTime: convertMinutesToTime((startHour + 1) * 60),
    }),
  };
}

export function createAppointmentFormInput(values: ValuesOf<'appointment'>): AppointmentFormInput {
  const { title, kind, clientId, contactName, location, notes } = values;
  return {
    title,
    kind,
    clientId: clientId ?? '',
    contactName: contactName ?? '',
    location,
    notes,
    ...getAppointmentSchedule(values),
  };
}
