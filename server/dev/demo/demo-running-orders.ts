import { createDemoRecord, type DemoContext } from './demo-context.js';
import type { DemoEventIds } from './demo-events.js';

type DemoStep = [time: string, label: string, note: string];

const WEDDING_STEPS: DemoStep[] = [
  ['18:00', 'Drinks reception', 'Lounge set on the terrace'],
  ['19:45', 'Grand entrance', 'Wireless mic for the host'],
  ['20:00', 'Dinner', 'Speeches between courses'],
  ['22:30', 'First dance', 'Fade after the second chorus'],
  ['22:40', 'Dance floor opens', 'Disco and funk to start'],
  ['00:15', 'Cake', 'Lights down, sparklers'],
  ['02:50', 'Last song', 'Everyone on the floor'],
];

const GALA_STEPS: DemoStep[] = [
  ['19:00', 'Champagne reception', 'Jazz and soul, low volume'],
  ['20:00', 'Dinner', ''],
  ['21:30', 'Auction', 'Two wireless mics'],
  ['22:30', 'Dance floor opens', ''],
  ['00:50', 'Last song', ''],
];

async function seedSteps(context: DemoContext, eventId: string, steps: DemoStep[]): Promise<void> {
  for (const [position, [time, label, note]] of steps.entries()) {
    await createDemoRecord(context, 'runStep', { eventId, position, time, label, note });
  }
}

export async function seedDemoRunningOrders(context: DemoContext, eventIds: DemoEventIds) {
  await seedSteps(context, eventIds.martinWedding, WEDDING_STEPS);
  await seedSteps(context, eventIds.charityGala, GALA_STEPS);
}
