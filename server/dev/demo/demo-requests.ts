import type { z } from 'zod';
import type { requestValuesSchema } from '../../src/requests/requests.schemas.js';
import { createDemoRecord, getSaturday, type DemoContext } from './demo-context.js';
import type { DemoEventIds } from './demo-events.js';

const MS_PER_HOUR = 3_600_000;

function getTimestampHoursAgo(hourCount: number): string {
  return new Date(Date.now() - hourCount * MS_PER_HOUR).toISOString();
}

export async function seedDemoRequests(context: DemoContext, eventIds: DemoEventIds) {
  const requests: z.input<typeof requestValuesSchema>[] = [
    {
      contactName: 'Chloé Garcia',
      email: 'chloe.garcia@example.com',
      eventType: 'Wedding',
      wishedDate: getSaturday(9),
      status: 'converted',
      eventId: eventIds.garciaWedding,
      receivedAt: getTimestampHoursAgo(300),
    },
    {
      contactName: 'Paul Girard',
      phone: '+33 6 39 98 61 09',
      eventType: 'Karaoke night',
      wishedDate: getSaturday(1),
      status: 'declined',
      receivedAt: getTimestampHoursAgo(200),
    },
    {
      contactName: 'Priya Nair',
      email: 'events.riverside@example.com',
      eventType: 'Alumni dinner',
      wishedDate: getSaturday(6, -1),
      message: 'Could you do our alumni dinner too? Background music, then two hours of dancing.',
      status: 'in_progress',
      receivedAt: getTimestampHoursAgo(75),
    },
    {
      contactName: 'Yanis Morel',
      phone: '+33 6 39 98 24 81',
      eventType: 'Garden party',
      wishedDate: getSaturday(0),
      message: 'Short notice, sorry! About 50 people in a heated marquee.',
      receivedAt: getTimestampHoursAgo(20),
    },
    {
      contactName: 'Nora Blanc',
      phone: '+33 6 39 98 52 36',
      email: 'nora.blanc@example.com',
      eventType: '40th birthday',
      wishedDate: getSaturday(2),
      message: 'A surprise party for my partner, around 80 guests. He loves 90s house and disco.',
      receivedAt: getTimestampHoursAgo(2),
    },
  ];
  for (const values of requests) await createDemoRecord(context, 'request', values);
}
