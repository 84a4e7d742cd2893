import type { DemoClientIds } from './demo-clients.js';
import { createDemoRecord, getSaturday, type DemoContext } from './demo-context.js';

/** Weeks before the coming Saturday, title, client and fee. */
const PAST_EVENTS: [number, string, keyof DemoClientIds, string][] = [
  [2, 'Resident night', 'sucre', '450'],
  [4, 'Alumni dinner', 'riverside', '900'],
  [10, 'Resident night', 'sucre', '450'],
  [15, 'Welcome party', 'riverside', '1050'],
  [18, 'Sales kick-off', 'harbour', '1200'],
  [21, 'Terrace sessions', 'belvedere', '700'],
  [24, 'Lambert wedding', 'belvedere', '1500'],
  [26, 'Pool party', 'belvedere', '850'],
  [29, 'Rossi wedding', 'belvedere', '1450'],
  [31, 'Leavers’ ball', 'riverside', '1300'],
  [34, 'Dock anniversary', 'sucre', '800'],
  [38, 'Client evening', 'harbour', '950'],
  [43, 'Resident night', 'sucre', '400'],
  [47, 'Masked ball', 'belvedere', '1000'],
  [51, 'Awards dinner', 'harbour', '1250'],
  [52, 'Students’ gala', 'riverside', '1350'],
  [53, 'Wine fair party', 'belvedere', '1100'],
  [58, 'Resident night', 'sucre', '400'],
  [64, 'Family reunion', 'fischer', '600'],
  [71, 'Open day', 'riverside', '550'],
  [78, 'Nguyen wedding', 'belvedere', '1300'],
  [83, 'Warehouse opening', 'harbour', '900'],
  [91, 'Resident night', 'sucre', '400'],
];

/** Seeds paid events over the last two years, which give Finance a year to compare with. */
export async function seedDemoPastEvents(
  context: DemoContext,
  clientIds: DemoClientIds,
): Promise<void> {
  for (const [weekCount, title, clientKey, fee] of PAST_EVENTS) {
    await createDemoRecord(context, 'event', {
      title,
      clientId: clientIds[clientKey],
      date: getSaturday(-weekCount),
      startTime: '20:00',
      endTime: '02:00',
      status: 'completed',
      fee,
      balanceReceivedAmount: fee,
    });
  }
}
