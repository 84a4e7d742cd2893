import { randomUUID } from 'node:crypto';
import { musicEntries } from '../src/music-entries/music-entries.table.js';
import { useTestServer } from './support/test-server.js';
import { createOwner } from './support/test-user.js';

const server = useTestServer();

const MACARENA = { list: 'avoid', kind: 'track', title: 'Macarena', artist: 'Los del Río' };

async function createEventWithEntry(values) {
  const owner = await createOwner(server);
  const eventId = await owner.createEvent();
  const entryId = await owner.createRecord('musicEntry', { eventId, ...values });
  const pushEntry = (otherValues) =>
    owner.pushMutation({
      entityType: 'musicEntry',
      operation: 'create',
      values: { eventId, ...otherValues },
    });
  return { owner, eventId, entryId, pushEntry };
}

describe('music entries', () => {
  it('refuses a duplicate that differs in case, accents and spacing, naming its list', async () => {
    const { pushEntry } = await createEventWithEntry(MACARENA);

    const result = await pushEntry({
      list: 'wanted',
      kind: 'track',
      title: 'MACARENA',
      artist: 'los  delrio',
    });

    expect(result).toMatchObject({
      statusCode: 409,
      message: 'MACARENA is already on the Avoid list.',
    });
  });

  it('refuses an edit that makes an entry a duplicate', async () => {
    const { owner, eventId } = await createEventWithEntry(MACARENA);
    const otherId = await owner.createRecord('musicEntry', { eventId, ...MACARENA, title: 'Mac' });

    const result = await owner.updateRecord('musicEntry', otherId, { title: 'Macarena' });

    expect(result.statusCode).toBe(409);
  });

  it('accepts the same title by another artist', async () => {
    const { pushEntry } = await createEventWithEntry(MACARENA);

    const result = await pushEntry({ ...MACARENA, artist: 'Damso' });

    expect(result.statusCode).toBe(200);
  });

  it('accepts the same track on another event', async () => {
    const { owner, pushEntry } = await createEventWithEntry(MACARENA);

    const result = await pushEntry({ ...MACARENA, eventId: await owner.createEvent() });

    expect(result.statusCode).toBe(200);
  });

  it('moves an entry by updating its list', async () => {
    const { owner, entryId } = await createEventWithEntry(MACARENA);

    await owner.updateRecord('musicEntry', entryId, { list: 'wanted' });

    expect(await owner.listRecords('musicEntry')).toMatchObject([{ id: entryId, list: 'wanted' }]);
  });

  it('stores a title without an artist', async () => {
    const { owner, entryId } = await createEventWithEntry({
      list: 'wanted',
      kind: 'track',
      title: 'Our song',
    });

    expect(await owner.findRecord('musicEntry', entryId)).toMatchObject({ artist: '' });
  });

  it.each([
    ['a track without a title', { kind: 'track', artist: 'ABBA' }],
    ['an artist without a name', { kind: 'artist' }],
    ['an artist with a title', { kind: 'artist', artist: 'ABBA', title: 'Waterloo' }],
  ])('refuses %s', async (_description, values) => {
    const { pushEntry } = await createEventWithEntry(MACARENA);

    expect(await pushEntry({ list: 'wanted', ...values })).toMatchObject({ statusCode: 400 });
  });

  it('refuses the 2,001st entry of an event', async () => {
    const { owner, eventId, pushEntry } = await createEventWithEntry(MACARENA);
    await server.database.insert(musicEntries).values(
      Array.from({ length: 1999 }, (_, index) => ({
        ...MACARENA,
        id: randomUUID(),
        orgId: owner.orgId,
        eventId,
        title: `Track ${index}`,
        played: false,
        updatedAt: new Date(),
      })),
    );

    const result = await pushEntry({ ...MACARENA, title: 'One more' });

    expect(result).toMatchObject({ statusCode: 409, code: 'TOO_MANY_MUSIC_ENTRIES' });
  });
});
