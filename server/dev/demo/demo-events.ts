import type { z } from 'zod';
import type { eventValuesSchema } from '../../src/events/events.schemas.js';
import type { DemoClientIds } from './demo-clients.js';
import {
  createDemoRecord,
  getDateFromToday,
  getSaturday,
  type DemoContext,
} from './demo-context.js';

export type DemoEventIds = Awaited<ReturnType<typeof seedDemoEvents>>;

const ORANGERY = {
  venueName: 'The Orangery',
  venueAddress: '14 rue du Parc, Lyon',
  venueLat: 45.7772,
  venueLng: 4.8553,
};
const BELVEDERE = {
  venueName: 'Hotel Belvedere',
  venueAddress: '3 montée du Belvédère, Lyon',
  venueLat: 45.7623,
  venueLng: 4.8226,
};
const HARBOUR_HALL = { venueName: 'Harbour Hall', venueAddress: '22 quai Rambaud, Lyon' };
const LE_DOCK = { venueName: 'Le Dock', venueAddress: '50 quai Perrache, Lyon' };

export async function seedDemoEvents(context: DemoContext, clientIds: DemoClientIds) {
  const createEvent = (values: z.input<typeof eventValuesSchema>, author = context.owner) =>
    createDemoRecord(context, 'event', { assignedUserIds: [author.userId], ...values }, author);
  const completed = { status: 'completed', depositAmount: '200', depositPaid: true } as const;

  return {
    fischerBirthday: await createEvent({
      ...completed,
      ...HARBOUR_HALL,
      title: "Tom's 40th",
      clientId: clientIds.fischer,
      date: getSaturday(-12),
      startTime: '20:00',
      endTime: '02:00',
      fee: '650',
    }),
    charityGala: await createEvent({
      ...completed,
      ...BELVEDERE,
      title: 'Charity gala',
      clientId: clientIds.belvedere,
      date: getSaturday(-8),
      startTime: '19:00',
      endTime: '01:00',
      fee: '1100',
    }),
    productLaunch: await createEvent({
      ...completed,
      ...HARBOUR_HALL,
      title: 'Product launch',
      clientId: clientIds.harbour,
      date: getSaturday(-5, -2),
      startTime: '18:30',
      endTime: '23:00',
      fee: '1350',
    }),
    cocktailNight: await createEvent({
      ...BELVEDERE,
      title: 'Cocktail night',
      clientId: clientIds.belvedere,
      date: getDateFromToday(-3),
      startTime: '19:00',
      endTime: '23:30',
      status: 'confirmed',
      fee: '550',
    }),
    martinWedding: await createEvent({
      ...ORANGERY,
      title: 'Martin wedding',
      clientId: clientIds.martin,
      date: getSaturday(0),
      startTime: '18:00',
      endTime: '03:00',
      status: 'confirmed',
      fee: '1200',
      depositAmount: '300',
      depositPaid: true,
      internalNotes: 'Load in by the side gate. Limiter at 95 dB.',
      musicNote:
        'Disco and funk early, house after midnight. No line dances, even if a guest asks.',
    }),
    clubNight: await createEvent(
      {
        ...LE_DOCK,
        title: 'Club night',
        clientId: clientIds.sucre,
        date: getSaturday(0),
        startTime: '22:00',
        endTime: '03:00',
        status: 'confirmed',
        fee: '450',
      },
      context.member,
    ),
    staffParty: await createEvent({
      ...HARBOUR_HALL,
      title: 'Staff party',
      clientId: clientIds.harbour,
      date: getSaturday(1, -2),
      startTime: '19:00',
      endTime: '23:30',
      status: 'quoted',
      fee: '950',
      depositAmount: '250',
    }),
    graduationBall: await createEvent(
      {
        title: 'Graduation ball',
        venueName: 'Riverside College',
        clientId: clientIds.riverside,
        date: getSaturday(1),
        startTime: '20:00',
        endTime: '02:00',
        status: 'confirmed',
        fee: '1400',
        depositAmount: '400',
      },
      context.member,
    ),
    rooftopOpening: await createEvent({
      ...BELVEDERE,
      title: 'Rooftop opening',
      clientId: clientIds.belvedere,
      date: getSaturday(3, -1),
      startTime: '17:00',
      endTime: '22:00',
      status: 'confirmed',
      fee: '800',
      depositAmount: '200',
      depositPaid: true,
    }),
    engagementParty: await createEvent({
      title: 'Engagement party',
      clientId: clientIds.fischer,
      date: getSaturday(4),
      status: 'cancelled',
      fee: '500',
    }),
    garciaWedding: await createEvent({
      title: 'Garcia wedding',
      clientId: clientIds.garcia,
      date: getSaturday(9),
      status: 'inquiry',
    }),
  };
}
