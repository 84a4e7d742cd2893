import ICAL from 'ical.js';
import request from 'supertest';
import { useTestServer } from './support/test-server.js';
import { createMember, createOwner } from './support/test-user.js';

const HOUR_MS = 3_600_000;

const server = useTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server, { timeZone: 'Europe/Paris' });
});

async function createFeed(user) {
  const response = await user.http.post('/me/calendar-feed').expect(201);
  return new URL(response.body.url).pathname;
}

function requestFeed(feedPath) {
  return request(server.url).get(feedPath);
}

async function listFeedEntries(feedPath) {
  const response = await requestFeed(feedPath).expect('Content-Type', /text\/calendar/);
  const calendar = new ICAL.Component(ICAL.parse(response.text));
  return calendar.getAllSubcomponents('vevent').map((entry) => ({
    uid: entry.getFirstPropertyValue('uid'),
    summary: entry.getFirstPropertyValue('summary'),
    status: entry.getFirstPropertyValue('status'),
    start: String(entry.getFirstPropertyValue('dtstart')),
    end: String(entry.getFirstPropertyValue('dtend')),
  }));
}

describe('calendar feed access', () => {
  it('is off by default', async () => {
    await owner.http.get('/me/calendar-feed').expect(200, { createdAt: null });
  });

  it('ends when it is revoked', async () => {
    const feedPath = await createFeed(owner);

    await owner.http.delete('/me/calendar-feed').expect(204);

    await requestFeed(feedPath).expect(410);
  });

  it('ends the earlier link when a new one is created', async () => {
    const earlierPath = await createFeed(owner);

    await createFeed(owner);

    await requestFeed(earlierPath).expect(410);
  });

  it('ends when the member is removed', async () => {
    const member = await createMember(server, owner);
    const feedPath = await createFeed(member);

    await owner.http.delete(`/members/${member.id}`).expect(204);

    await requestFeed(feedPath).expect(410);
  });

  it("is not ended by a colleague's revocation", async () => {
    const member = await createMember(server, owner);
    const feedPath = await createFeed(owner);

    await member.http.delete('/me/calendar-feed').expect(204);

    await requestFeed(feedPath).expect(200);
  });
});

describe('calendar feed content', () => {
  const APPOINTMENT = { title: 'Venue visit', start: '2027-01-15T10:30', end: '2027-01-15T11:15' };

  it('converts an event that runs past midnight to UTC', async () => {
    await owner.createEvent({ date: '2027-06-12', startTime: '20:00', endTime: '02:00' });

    expect(await listFeedEntries(await createFeed(owner))).toMatchObject([
      { start: '2027-06-12T18:00:00Z', end: '2027-06-13T00:00:00Z' },
    ]);
  });

  it.each([
    ['2027-03-27', '04:00', 7],
    ['2027-10-30', '04:00', 9],
    ['2027-06-12', '20:00', 24],
  ])('gives an event on %s from 20:00 to %s a length of %i hours', async (date, endTime, hours) => {
    await owner.createEvent({ date, startTime: '20:00', endTime });

    const [{ start, end }] = await listFeedEntries(await createFeed(owner));

    expect(Date.parse(end) - Date.parse(start)).toBe(hours * HOUR_MS);
  });

  it('shows an event without times on its whole date', async () => {
    await owner.createEvent({ date: '2027-06-12' });

    expect(await listFeedEntries(await createFeed(owner))).toMatchObject([
      { start: '2027-06-12', end: '2027-06-13' },
    ]);
  });

  it.each([
    [{ startTime: '20:00' }, 'From 20:00: Martin wedding'],
    [{ endTime: '02:00' }, 'Until 02:00: Martin wedding'],
  ])('states the only time %j in the title of an all-day entry', async (times, summary) => {
    await owner.createEvent({ title: 'Martin wedding', date: '2027-06-12', ...times });

    expect(await listFeedEntries(await createFeed(owner))).toMatchObject([
      { summary, start: '2027-06-12', end: '2027-06-13' },
    ]);
  });

  it('includes appointments', async () => {
    await owner.createRecord('appointment', APPOINTMENT);

    expect(await listFeedEntries(await createFeed(owner))).toMatchObject([
      { summary: 'Venue visit', start: '2027-01-15T09:30:00Z', end: '2027-01-15T10:15:00Z' },
    ]);
  });

  it('keeps the UID of a moved event', async () => {
    const eventId = await owner.createEvent({ date: '2027-06-12' });
    const feedPath = await createFeed(owner);
    const [{ uid }] = await listFeedEntries(feedPath);

    await owner.updateRecord('event', eventId, { date: '2027-07-03' });

    expect(await listFeedEntries(feedPath)).toMatchObject([{ uid, start: '2027-07-03' }]);
  });

  it('marks a quote as tentative and leaves out a cancelled event', async () => {
    await owner.createEvent({ status: 'quoted' });
    await owner.createEvent({ status: 'cancelled' });

    expect(await listFeedEntries(await createFeed(owner))).toMatchObject([{ status: 'TENTATIVE' }]);
  });

  it('holds no money and no notes', async () => {
    await owner.createEvent({ fee: '4321.00', internalNotes: 'Private', musicNote: 'Private' });
    await owner.createRecord('appointment', { ...APPOINTMENT, notes: 'Private' });

    const response = await requestFeed(await createFeed(owner)).expect(200);

    expect(response.text).not.toMatch(/4321\.00|Private/);
  });

  it("leaves out other organisations' events", async () => {
    const otherOwner = await createOwner(server);
    await otherOwner.createEvent();

    expect(await listFeedEntries(await createFeed(owner))).toEqual([]);
  });

  it('keeps iCalendar syntax in a title as text', async () => {
    const title = 'Léa; Tom, \\n\nEND:VEVENT';
    await owner.createEvent({ title });

    expect(await listFeedEntries(await createFeed(owner))).toMatchObject([{ summary: title }]);
  });
});
