import { pushDemoMutation, type DemoContext } from './demo-context.js';
import type { DemoEventIds } from './demo-events.js';

/** Seeds payments, edits and one conflict, so that the feed shows each kind of entry. */
export async function seedDemoActivity(
  context: DemoContext,
  eventIds: DemoEventIds,
): Promise<void> {
  const { owner, member } = context;
  const edits = [
    [owner, eventIds.fischerBirthday, 'balanceReceivedAmount', '0.00', '450.00'],
    [owner, eventIds.charityGala, 'balanceReceivedAmount', '0.00', '900.00'],
    [owner, eventIds.staffParty, 'fee', '950.00', '1000.00'],
    [member, eventIds.staffParty, 'fee', '950.00', '980.00'],
    [member, eventIds.productLaunch, 'balanceReceivedAmount', '0.00', '500.00'],
    [member, eventIds.rooftopOpening, 'startTime', '17:00', '17:30'],
  ] as const;

  for (const [author, entityId, field, previousValue, value] of edits) {
    await pushDemoMutation(context, author, {
      entityType: 'event',
      entityId,
      operation: 'update',
      values: { [field]: value },
      previousValues: { [field]: previousValue },
    });
  }
}
