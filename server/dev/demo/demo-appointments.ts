import type { z } from 'zod';
import type { appointmentValuesSchema } from '../../src/appointments/appointments.schemas.js';
import type { DemoClientIds } from './demo-clients.js';
import {
  createDemoRecord,
  getDateFromToday,
  getSaturday,
  type DemoContext,
} from './demo-context.js';

function createTimes(date: string, startTime: string, endTime: string) {
  return { start: `${date}T${startTime}`, end: `${date}T${endTime}` };
}

export async function seedDemoAppointments(context: DemoContext, clientIds: DemoClientIds) {
  const appointments: z.input<typeof appointmentValuesSchema>[] = [
    {
      ...createTimes(getDateFromToday(-5), '12:30', '13:30'),
      title: 'Lunch with a planner',
      contactName: 'Camille Aubert',
      location: 'Café des Terreaux',
    },
    {
      ...createTimes(getDateFromToday(0), '14:00', '15:00'),
      title: 'First meeting',
      clientId: clientIds.garcia,
      location: 'Video call',
      notes: 'About 120 guests. Ask about the ceremony sound.',
    },
    {
      ...createTimes(getDateFromToday(0), '17:30', '18:00'),
      kind: 'other',
      title: 'Collect the mixer',
      contactName: 'Audio Repair Lyon',
      location: '8 rue Garibaldi, Lyon',
    },
    {
      ...createTimes(getSaturday(0, -3), '18:30', '19:30'),
      kind: 'other',
      title: 'Final run-through',
      clientId: clientIds.martin,
      location: 'The Orangery',
    },
    {
      ...createTimes(getSaturday(0), '10:30', '11:15'),
      title: 'Venue visit',
      clientId: clientIds.belvedere,
      location: 'Hotel Belvedere',
      notes: 'Check the power on the roof and the size of the service lift.',
    },
    {
      ...createTimes(getSaturday(2, -4), '09:30', '11:00'),
      title: 'Wedding fair briefing',
      contactName: 'Julien Faure',
      location: 'Exhibition centre, hall 2',
    },
  ];
  for (const values of appointments) await createDemoRecord(context, 'appointment', values);
}
