import { createDemoRecord, type DemoContext } from './demo-context.js';
import type { DemoEventIds } from './demo-events.js';
import type { DemoInventory } from './demo-inventory.js';

/** The wedding and the club night overlap, and together need one subwoofer more than is owned. */
export async function seedDemoEventEquipment(
  context: DemoContext,
  eventIds: DemoEventIds,
  { itemIds, packIds }: DemoInventory,
): Promise<void> {
  const assignments = [
    { eventId: eventIds.martinWedding, packId: packIds.weddingSound },
    { eventId: eventIds.martinWedding, itemId: itemIds.subwoofer, quantity: 2 },
    { eventId: eventIds.martinWedding, itemId: itemIds.uplight, quantity: 8 },
    { eventId: eventIds.clubNight, packId: packIds.clubSet },
    { eventId: eventIds.clubNight, itemId: itemIds.subwoofer },
    { eventId: eventIds.graduationBall, packId: packIds.weddingSound },
    { eventId: eventIds.graduationBall, packId: packIds.danceFloorLights },
    { eventId: eventIds.graduationBall, itemId: itemIds.subwoofer, quantity: 2 },
    { eventId: eventIds.rooftopOpening, packId: packIds.clubSet },
    { eventId: eventIds.rooftopOpening, itemId: itemIds.speaker, quantity: 4 },
    { eventId: eventIds.charityGala, packId: packIds.weddingSound },
  ];
  for (const assignment of assignments) await createDemoRecord(context, 'assignment', assignment);

  const subRentals = [
    {
      eventId: eventIds.martinWedding,
      description: 'Moving head',
      supplier: 'City Stage Hire',
      quantity: 2,
      supplierCost: '80',
      clientPrice: '140',
    },
    {
      eventId: eventIds.graduationBall,
      description: 'Photo booth',
      supplier: 'Snap and Go',
      supplierCost: '220',
      clientPrice: '350',
    },
    {
      eventId: eventIds.charityGala,
      description: 'Stage deck',
      supplier: 'City Stage Hire',
      quantity: 4,
      supplierCost: '25',
      clientPrice: '180',
    },
  ];
  for (const subRental of subRentals) await createDemoRecord(context, 'subRental', subRental);

  for (const itemId of [itemIds.controller, itemIds.speaker, itemIds.speakerStand]) {
    const eventId = eventIds.martinWedding;
    await createDemoRecord(context, 'packingCheck', { eventId, itemId, stage: 'loaded' });
  }
}
