import { createAttachment } from './support/test-files.js';
import { useTestServer } from './support/test-server.js';
import { createSharePage } from './support/test-share-page.js';
import { createOwner } from './support/test-user.js';

const server = useTestServer();
let owner;
let eventId;
let pagePath;
let browser;
let readUnlockedPage;

beforeEach(async () => {
  owner = await createOwner(server);
  eventId = await owner.createEvent();
  ({ pagePath, browser, readUnlockedPage } = await createSharePage(server, owner, eventId));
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
