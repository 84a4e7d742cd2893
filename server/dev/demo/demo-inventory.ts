import { createDemoRecord, type DemoContext } from './demo-context.js';

export type DemoInventory = Awaited<ReturnType<typeof seedDemoInventory>>;

async function seedDemoItems(context: DemoContext) {
  const createItem = (name: string, category: string, quantityOwned: number, details = {}) =>
    createDemoRecord(context, 'equipmentItem', { name, category, quantityOwned, ...details });
  return {
    controller: await createItem('4-channel controller', 'DJ gear', 2, { serial: 'DJC-20418' }),
    headphones: await createItem('Headphones', 'DJ gear', 3),
    speaker: await createItem('12" powered speaker', 'Sound', 6),
    subwoofer: await createItem('18" subwoofer', 'Sound', 2, {
      serial: 'SW18-77120',
      notes: '36 kg each, so two people to lift. The covers are in the van.',
    }),
    microphone: await createItem('Wireless microphone', 'Sound', 3, { notes: 'Two AA batteries.' }),
    uplight: await createItem('Battery uplight', 'Lighting', 12, {
      notes: 'Charge the night before.',
    }),
    lightBar: await createItem('LED light bar', 'Lighting', 2),
    hazer: await createItem('Haze machine', 'Effects', 1, { serial: 'HZ-3391' }),
    speakerStand: await createItem('Speaker stand', 'Stands and staging', 6),
    booth: await createItem('Folding booth', 'Stands and staging', 2),
    cableCase: await createItem('Cable case', 'Cables and power', 2),
  };
}

export async function seedDemoInventory(context: DemoContext) {
  const itemIds = await seedDemoItems(context);
  const createPack = async (name: string, contents: [itemId: string, quantity: number][]) => {
    const packId = await createDemoRecord(context, 'pack', { name });
    for (const [itemId, quantity] of contents) {
      await createDemoRecord(context, 'packItem', { packId, itemId, quantity });
    }
    return packId;
  };

  const packIds = {
    weddingSound: await createPack('Wedding sound pack', [
      [itemIds.controller, 1],
      [itemIds.speaker, 2],
      [itemIds.speakerStand, 2],
      [itemIds.microphone, 2],
      [itemIds.booth, 1],
      [itemIds.cableCase, 1],
    ]),
    clubSet: await createPack('Club set', [
      [itemIds.controller, 1],
      [itemIds.headphones, 1],
    ]),
    danceFloorLights: await createPack('Dance floor lights', [
      [itemIds.lightBar, 2],
      [itemIds.uplight, 4],
      [itemIds.hazer, 1],
    ]),
  };
  return { itemIds, packIds };
}
