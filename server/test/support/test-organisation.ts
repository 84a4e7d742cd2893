import { createAttachment } from './test-files.js';
import { createMember, createOwner } from './test-user.js';

/** Valid values of each entity type that devices create, from the ids of the earlier types. */
export const CREATE_VALUES = {
  client: () => ({ name: 'Léa Martin' }),
  event: (ids) => ({ clientId: ids.client, title: 'Martin wedding', date: '2027-06-12' }),
  equipmentItem: () => ({ name: 'Speaker' }),
  pack: () => ({ name: 'Small rig' }),
  packItem: (ids) => ({ packId: ids.pack, itemId: ids.equipmentItem }),
  assignment: (ids) => ({ eventId: ids.event, itemId: ids.equipmentItem }),
  subRental: (ids) => ({ eventId: ids.event, description: 'Laser' }),
  packingCheck: (ids) => ({ eventId: ids.event, itemId: ids.equipmentItem, stage: 'loaded' }),
  runStep: (ids) => ({ eventId: ids.event, label: 'Dinner' }),
  musicEntry: (ids) => ({ eventId: ids.event, list: 'avoid', kind: 'artist', artist: 'ABBA' }),
  appointment: () => ({ title: 'Visit', start: '2027-05-01T10:00', end: '2027-05-01T11:00' }),
  request: () => ({ contactName: 'Zoé Dubois', phone: '06 39 98 12 34' }),
};

/** Creates an organisation with a record of every entity type. `ids` holds one id per type. */
export async function createFilledOrganisation(server) {
  const owner = await createOwner(server);
  const member = await createMember(server, owner);
  const createdIds = { event: '' };
  for (const [entityType, getValues] of Object.entries(CREATE_VALUES)) {
    createdIds[entityType] = await owner.createRecord(entityType, getValues(createdIds));
  }
  await createAttachment(owner, createdIds.event);
  await owner.http.post(`/events/${createdIds.event}/share-page`).expect(201);
  await owner.http.put('/request-form').send({ active: true }).expect(200);
  const { body: invite } = await owner.http.post('/invites').expect(201);

  const { changes } = await owner.pullChanges();
  const ids = Object.fromEntries(changes.map((change) => [change.entityType, change.entityId]));
  return { owner, member, ids, inviteId: invite.id };
}

/** Returns everything that the Owner can read, for comparison before and after a request. */
export async function readOrganisationState({ owner }) {
  const { body: invites } = await owner.http.get('/invites').expect(200);
  return { invites, pull: await owner.pullChanges(), activities: await owner.listActivities() };
}
