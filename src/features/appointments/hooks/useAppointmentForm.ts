import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useRecordEditor } from '@/hooks/useRecordEditor';
import { addMinutes, getMinuteOfDay } from '@/utils/dates';
import {
  appointmentFormSchema,
  createAppointmentFormInput,
  createNewAppointmentValues,
  type AppointmentFormInput,
  type AppointmentFormValues,
} from '../utils/appointment-form';

type AppointmentForm = UseFormReturn<AppointmentFormInput, unknown, AppointmentFormValues>;

type AppointmentEditorParams = {
  appointmentId?: string;
  refusedMutationId?: string;
  /** The date of a new appointment. */
  date?: string;
};

/** Moves the end time with the start time. Returns the function that unsubscribes. */
function preserveDuration(form: AppointmentForm): () => void {
  let previousStartTime = form.getValues('startTime');
  return form.subscribe({
    name: 'startTime',
    formState: { values: true },
    callback: ({ values: { startTime, endTime } }) => {
      const shiftMinutes = getMinuteOfDay(startTime) - getMinuteOfDay(previousStartTime);
      if (shiftMinutes === 0) return;
      previousStartTime = startTime;
      form.setValue('endTime', addMinutes(endTime, shiftMinutes));
    },
  });
}

export function useAppointmentForm() {
  const { appointmentId, refusedMutationId, date } =
    useLocalSearchParams<AppointmentEditorParams>();
  const editor = useRecordEditor({
    entityType: 'appointment',
    recordId: appointmentId,
    defaultValues: createNewAppointmentValues(new Date(), date),
    refusedMutationId,
  });
  const form: AppointmentForm = useForm({
    resolver: zodResolver(appointmentFormSchema),
    defaultValues: createAppointmentFormInput(editor.initialValues),
  });
  useEffect(() => preserveDuration(form), [form]);

  return { editor, form };
}
