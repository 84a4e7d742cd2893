import { createDemoRecord, type DemoContext } from './demo-context.js';

export type DemoClientIds = Awaited<ReturnType<typeof seedDemoClients>>;

export async function seedDemoClients(context: DemoContext) {
  const createClient = (values: Record<string, string>) =>
    createDemoRecord(context, 'client', values);
  return {
    martin: await createClient({
      name: 'Léa Martin',
      phone: '+33 6 39 98 12 34',
      email: 'lea.martin@example.com',
      notes: 'Marrying Hugo. Prefers calls after 18:00.',
    }),
    harbour: await createClient({
      name: 'Daniel Roche',
      company: 'Harbour Logistics',
      phone: '+33 4 65 71 20 40',
      email: 'd.roche@example.com',
      notes: 'Needs a purchase order number on every invoice.',
    }),
    riverside: await createClient({
      name: 'Priya Nair',
      company: 'Riverside College',
      email: 'events.riverside@example.com',
    }),
    belvedere: await createClient({
      name: 'Marc Delorme',
      company: 'Hotel Belvedere',
      phone: '+33 4 65 71 88 02',
      email: 'marc.delorme@example.com',
    }),
    sucre: await createClient({
      name: 'Inès Benali',
      company: 'Le Dock',
      phone: '+33 6 39 98 45 67',
    }),
    fischer: await createClient({
      name: 'Tom Fischer',
      phone: '+33 6 39 98 77 10',
      email: 'tom.fischer@example.com',
    }),
    garcia: await createClient({
      name: 'Chloé Garcia',
      phone: '+33 6 39 98 03 58',
      email: 'chloe.garcia@example.com',
    }),
  };
}
