import type { INestApplication } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { AuthService } from '../../src/auth/auth.service.js';
import { DATABASE, type Database } from '../../src/database/database.js';
import { InvitesService } from '../../src/invites/invites.service.js';
import { OrganisationsService } from '../../src/organisations/organisations.service.js';
import { users } from '../../src/users/users.table.js';
import { seedDemoActivity } from './demo-activity.js';
import { seedDemoAppointments } from './demo-appointments.js';
import { seedDemoClients } from './demo-clients.js';
import type { DemoContext } from './demo-context.js';
import { seedDemoEventEquipment } from './demo-event-equipment.js';
import { seedDemoEvents } from './demo-events.js';
import { seedDemoInventory } from './demo-inventory.js';
import { seedDemoFiles } from './demo-files.js';
import { DEMO_MEMBER, DEMO_OWNER, DEMO_PASSWORD } from './demo-logins.js';
import { seedDemoMusic } from './demo-music.js';
import { seedDemoPastEvents } from './demo-past-events.js';
import { seedDemoRequests } from './demo-requests.js';
import { seedDemoRunningOrders } from './demo-running-orders.js';

async function createDemoTeam(application: INestApplication): Promise<DemoContext> {
  const auth = application.get(AuthService);
  const invites = application.get(InvitesService);
  const { user: owner } = await auth.signUp({ ...DEMO_OWNER, password: DEMO_PASSWORD });
  const { user: member } = await auth.signUp({ ...DEMO_MEMBER, password: DEMO_PASSWORD });
  const { id: orgId } = await application.get(OrganisationsService).createOrganisation(owner.id, {
    name: 'Northlight Sound',
    currency: 'EUR',
    timeZone: 'Europe/Paris',
  });
  const { code } = await invites.createInvite(orgId);
  await invites.acceptInvite(member.id, code);
  return { application, owner: { orgId, userId: owner.id }, member: { orgId, userId: member.id } };
}

/** Seeds the demo organisation unless its Owner already exists. */
export async function seedDemoOrganisation(application: INestApplication): Promise<void> {
  const database = application.get<Database>(DATABASE);
  if ((await database.$count(users, eq(users.email, DEMO_OWNER.email))) > 0) return;

  const context = await createDemoTeam(application);
  const clientIds = await seedDemoClients(context);
  await seedDemoPastEvents(context, clientIds);
  const eventIds = await seedDemoEvents(context, clientIds);
  await seedDemoEventEquipment(context, eventIds, await seedDemoInventory(context));
  await seedDemoRunningOrders(context, eventIds);
  await seedDemoMusic(context, eventIds);
  await seedDemoAppointments(context, clientIds);
  await seedDemoRequests(context, eventIds);
  await seedDemoFiles(context, eventIds);
  await seedDemoActivity(context, eventIds);
}
