import { useTestServer } from './support/test-server.js';
import { createSharePage } from './support/test-share-page.js';
import { createOwner } from './support/test-user.js';

const server = useTestServer();
let owner;
let eventId;
let pagePath;
let pin;

beforeEach(async () => {
  owner = await createOwner(server);
  eventId = await owner.createEvent();
  ({ pagePath, pin } = await createSharePage(server, owner, eventId));
});

describe('managing a share page', () => {
  it('creates a 32-character token and a 6-digit PIN', () => {
    expect(pagePath).toMatch(/^\/share\/[\w-]{32}$/);
    expect(pin).toMatch(/^\d{6}$/);
  });

  it('sends devices the link but not the PIN or its hash', async () => {
    const [record] = await owner.listRecords('sharePage');

    expect(record).toMatchObject({ eventId, active: true, url: `http://localhost${pagePath}` });
    expect(Object.keys(record).filter((field) => /pin/i.test(field))).toEqual([]);
  });

  it('refuses a second active page', async () => {
    const response = await owner.http.post(`/events/${eventId}/share-page`);

    expect(response.body).toMatchObject({ statusCode: 409, code: 'SHARE_PAGE_EXISTS' });
  });

  it('gives a new page a new token', async () => {
    await owner.http.delete(`/events/${eventId}/share-page`).expect(204);

    expect((await createSharePage(server, owner, eventId)).pagePath).not.toBe(pagePath);
  });

  it('removes the record from devices when the event is deleted', async () => {
    const { cursor } = await owner.pullChanges();

    await owner.deleteRecord('event', eventId);

    const { changes } = await owner.pullChanges(cursor);
    expect(changes).toContainEqual(
      expect.objectContaining({ entityType: 'sharePage', record: null }),
    );
  });

  it.each([
    ['post', 'share-page'],
    ['post', 'share-page/pin'],
    ['delete', 'share-page'],
  ])("answers 404 to %s %s for another organisation's event", async (method, route) => {
    const otherOwner = await createOwner(server);

    expect((await otherOwner.http[method](`/events/${eventId}/${route}`)).status).toBe(404);
  });
});
