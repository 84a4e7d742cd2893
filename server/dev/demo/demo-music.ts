import { createDemoRecord, type DemoContext } from './demo-context.js';
import type { DemoEventIds } from './demo-events.js';

const WEDDING_ENTRIES = [
  { list: 'wanted', kind: 'track', title: 'Get Lucky', artist: 'Daft Punk', durationSec: 369 },
  { list: 'wanted', kind: 'track', title: 'Dancing Queen', artist: 'ABBA', durationSec: 231 },
  {
    list: 'wanted',
    kind: 'track',
    title: 'September',
    artist: 'Earth, Wind & Fire',
    durationSec: 215,
  },
  { list: 'wanted', kind: 'artist', artist: 'Stromae' },
  { list: 'avoid', kind: 'track', title: 'Macarena', artist: 'Los del Río', durationSec: 252 },
  { list: 'avoid', kind: 'artist', artist: 'Pitbull' },
];

export async function seedDemoMusic(context: DemoContext, eventIds: DemoEventIds) {
  for (const entry of WEDDING_ENTRIES) {
    await createDemoRecord(context, 'musicEntry', { ...entry, eventId: eventIds.martinWedding });
  }
}
