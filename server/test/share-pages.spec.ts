import request from 'supertest';
import { SharePagesService } from '../src/share-pages/share-pages.service.js';
import { shareAccessTokens, sharePages } from '../src/share-pages/share-pages.table.js';
import { createAttachment } from './support/test-files.js';
import { useTestServer } from './support/test-server.js';
import { createOwner } from './support/test-user.js';

const server = useTestServer();
let owner;
let eventId;
let browser;
let pagePath;
let pin;

async function createSharePage(sharedEventId) {
  const { body } = await owner.http.post(`/events/${sharedEventId}/share-page`).expect(201);
  return { pagePath: new URL(body.url).pathname, pin: body.pin };
}

beforeEach(async () => {
  owner = await createOwner(server);
  eventId = await owner.createEvent();
  browser = request.agent(server.url);
  ({ pagePath, pin } = await createSharePage(eventId));
});

const submitPin = (value) => browser.post(pagePath).type('form').send({ pin: value });
const submitWrongPin = () => submitPin(pin === '000000' ? '111111' : '000000');
const submitWrongPins = (count) => Promise.all(Array.from({ length: count }, submitWrongPin));
const regeneratePin = () => owner.http.post(`/events/${eventId}/share-page/pin`).expect(201);
const revokePage = () => owner.http.delete(`/events/${eventId}/share-page`).expect(204);

async function readUnlockedPage() {
  await submitPin(pin).expect(303);
  return (await browser.get(pagePath).expect(200)).text;
}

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
    await revokePage();

    expect((await createSharePage(eventId)).pagePath).not.toBe(pagePath);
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
    const stranger = await createOwner(server);

    expect((await stranger.http[method](`/events/${eventId}/${route}`)).status).toBe(404);
  });
});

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
    const otherPage = await createSharePage(await owner.createEvent({ title: 'Club night' }));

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

describe('the content', () => {
  it('shows the date, times and venue', async () => {
    const values = { startTime: '18:00', endTime: '03:00', venueName: 'The Orangery' };
    await owner.updateRecord('event', eventId, values);

    const html = await readUnlockedPage();

    expect(html).toContain('Saturday 12 June 2027, 18:00–03:00');
    expect(html).toContain('The Orangery');
  });

  it('lists the steps by position', async () => {
    await owner.createRecord('runStep', { eventId, position: 2, time: '00:15', label: 'Cake' });
    await owner.createRecord('runStep', { eventId, position: 1, time: '20:00', label: 'Dinner' });

    expect(await readUnlockedPage()).toMatch(/20:00.*Dinner.*00:15.*Cake/s);
  });

  it('shows no money, internal notes or sub-rentals', async () => {
    const values = { fee: '1234.56', depositAmount: '321.09', internalNotes: 'Pays late' };
    await owner.updateRecord('event', eventId, values);
    await owner.createRecord('subRental', {
      eventId,
      supplier: 'City Stage Hire',
      description: 'Moving head',
      quantity: 1,
      supplierCost: '80.00',
      clientPrice: '140.00',
    });

    expect(await readUnlockedPage()).not.toMatch(/\d\.\d\d|Pays late|City Stage|Moving head/);
  });

  it('keeps markup as text in every field', async () => {
    const markup = '<img src=x>';
    const eventValues = { title: markup, venueName: markup, musicNote: markup };
    await owner.updateRecord('event', eventId, eventValues);
    await owner.createRecord('runStep', { eventId, position: 0, label: markup, note: markup });
    const track = { list: 'wanted', kind: 'track', title: markup, artist: markup };
    await owner.createRecord('musicEntry', { eventId, ...track });
    await createAttachment(owner, eventId, { fileName: markup, sharedWithClient: true });

    const html = await readUnlockedPage();

    expect(html).not.toContain(markup);
    expect(html.match(/&lt;img src=x&gt;/g)).toHaveLength(9);
  });

  it('refuses a file once it is no longer shared', async () => {
    const { id } = await createAttachment(owner, eventId, { sharedWithClient: true });
    await readUnlockedPage();
    await browser.get(`${pagePath}/files/${id}`).expect(200);

    await owner.updateRecord('attachment', id, { sharedWithClient: false });

    expect((await browser.get(`${pagePath}/files/${id}`)).status).toBe(404);
  });

  it("refuses another event's shared file", async () => {
    const otherEventId = await owner.createEvent();
    const { id } = await createAttachment(owner, otherEventId, { sharedWithClient: true });
    await readUnlockedPage();

    expect((await browser.get(`${pagePath}/files/${id}`)).status).toBe(404);
  });
});
