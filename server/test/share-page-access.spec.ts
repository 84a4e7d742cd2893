import request from 'supertest';
import { SharePagesService } from '../src/share-pages/share-pages.service.js';
import { shareAccessTokens, sharePages } from '../src/share-pages/share-pages.table.js';
import { createAttachment } from './support/test-files.js';
import { useTestServer } from './support/test-server.js';
import { createSharePage } from './support/test-share-page.js';
import { createOwner } from './support/test-user.js';

const server = useTestServer();
let owner;
let eventId;
let pagePath;
let pin;
let browser;
let submitPin;
let readUnlockedPage;

beforeEach(async () => {
  owner = await createOwner(server);
  eventId = await owner.createEvent();
  ({ pagePath, pin, browser, submitPin, readUnlockedPage } = await createSharePage(
    server,
    owner,
    eventId,
  ));
});

const submitWrongPin = () => submitPin(pin === '000000' ? '111111' : '000000');
const submitWrongPins = (count) => Promise.all(Array.from({ length: count }, submitWrongPin));
const regeneratePin = () => owner.http.post(`/events/${eventId}/share-page/pin`).expect(201);
const revokePage = () => owner.http.delete(`/events/${eventId}/share-page`).expect(204);

describe('entering the PIN', () => {
  it('shows nothing of the event before the PIN', async () => {
    const { text } = await browser.get(pagePath).expect(200);

    expect(text).not.toContain('Martin wedding');
  });

  it('ignores spaces in the PIN', async () => {
    expect((await submitPin(` ${pin.slice(0, 3)} ${pin.slice(3)}`)).status).toBe(303);
  });

  it('answers a wrong PIN with 401 and the remaining tries', async () => {
    expect(await submitWrongPin()).toMatchObject({
      status: 401,
      text: expect.stringContaining('4 tries left'),
    });
  });

  it('answers the fifth wrong PIN with 423 and the time left', async () => {
    await submitWrongPins(4);

    expect(await submitWrongPin()).toMatchObject({
      status: 423,
      text: expect.stringContaining('15 minutes'),
    });
  });

  it('answers the correct PIN with 423 during the lock', async () => {
    await submitWrongPins(5);

    expect((await submitPin(pin)).status).toBe(423);
  });

  it('checks 5 of 20 simultaneous wrong PINs', async () => {
    const verifyPin = vi.spyOn(server.application.get(SharePagesService), 'verifyPin');

    const responses = await submitWrongPins(20);

    expect(verifyPin).toHaveBeenCalledTimes(5);
    expect(responses.filter(({ status }) => status === 423)).toHaveLength(16);
  });

  it('writes one Activity entry for a lock', async () => {
    await submitWrongPins(7);

    const { body } = await owner.http.get('/activities');
    expect(body.activities.filter(({ action }) => action === 'lock')).toMatchObject([
      { entityLabel: 'Martin wedding', actorId: null },
    ]);
  });

  it('accepts the correct PIN after the lock has expired', async () => {
    await submitWrongPins(5);
    await server.database.update(sharePages).set({ lockedUntil: new Date(Date.now() - 1) });

    expect((await submitPin(pin)).status).toBe(303);
  });

  it('clears the lock when the PIN is regenerated', async () => {
    await submitWrongPins(5);

    const { body } = await regeneratePin();

    expect((await submitPin(body.pin)).status).toBe(303);
  });

  it('refuses the old PIN after it is regenerated', async () => {
    await regeneratePin();

    expect((await submitPin(pin)).status).toBe(401);
  });

  it("does not accept one page's cookie on another page", async () => {
    const cookie = (await submitPin(pin)).headers['set-cookie'][0].split(';')[0];
    const otherEventId = await owner.createEvent({ title: 'Club night' });
    const otherPage = await createSharePage(server, owner, otherEventId);

    const { text } = await request(server.url).get(otherPage.pagePath).set('Cookie', cookie);

    expect(text).not.toContain('Club night');
  });
});

describe('ending access', () => {
  it.each([
    ['the PIN is regenerated', regeneratePin, 401],
    ['the page is revoked', revokePage, 410],
    ['the event is deleted', () => owner.deleteRecord('event', eventId), 410],
    [
      'the cookie expires',
      () => server.database.update(shareAccessTokens).set({ expiresAt: new Date(0) }),
      401,
    ],
  ])('refuses the page and its files once %s', async (_name, endAccess, expectedStatus) => {
    const { id } = await createAttachment(owner, eventId, { sharedWithClient: true });
    await readUnlockedPage();

    await endAccess();

    expect((await browser.get(pagePath)).text).not.toContain('Martin wedding');
    expect((await browser.get(`${pagePath}/files/${id}`)).status).toBe(expectedStatus);
  });

  it.each(['a'.repeat(32), '%00'])(
    'says that the unknown token %s is no longer available',
    async (token) => {
      expect(await browser.get(`/share/${token}`)).toMatchObject({
        status: 410,
        text: expect.stringContaining('no longer available'),
      });
    },
  );
});
