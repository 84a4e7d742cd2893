import { once } from 'node:events';
import { sql } from 'drizzle-orm';
import { WebSocket } from 'ws';
import { NotificationsService } from '../src/notifications/notifications.service.js';
import { useTestServer } from './support/test-server.js';
import { createMember, createOwner, TEST_PASSWORD } from './support/test-user.js';

const POLL_OPTIONS = { timeout: 10_000 };
const PULL = { type: 'pull' };

const server = useTestServer();
let owner;
let member;

beforeEach(async () => {
  owner = await createOwner(server);
  member = await createMember(server, owner);
  await server.application.get(NotificationsService).waitUntilIdle();
});

function openSocket(token) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/live`, ['bearer', token]);
  onTestFinished(() => socket.terminate());
  return { socket, closeCode: once(socket, 'close').then(([code]) => code) };
}

/** Connects, and collects the messages that follow the first one. */
async function connectDevice(user) {
  const { socket, closeCode } = openSocket(user.token);
  const [firstMessage] = await once(socket, 'message');
  const messages = [];
  socket.on('message', (data: Buffer) => messages.push(JSON.parse(data.toString())));
  return { firstMessage: JSON.parse(firstMessage), messages, closeCode };
}

const createClient = (user) => user.createRecord('client', { name: 'Léa Martin' });

describe('the live socket', () => {
  it('asks a device to pull when it connects', async () => {
    expect((await connectDevice(member)).firstMessage).toEqual(PULL);
  });

  it("signals the writes of the device's organisation only", async () => {
    const otherOwner = await createOwner(server);
    const otherDevice = await connectDevice(otherOwner);
    const memberDevice = await connectDevice(member);

    await createClient(owner);

    await expect.poll(() => memberDevice.messages, POLL_OPTIONS).toContainEqual(PULL);
    expect(otherDevice.messages).toEqual([]);
  });

  it('delivers a notification to a registered device', async () => {
    await member.http.post('/device-tokens').send({ token: 'phone', platform: 'android' });
    const { messages } = await connectDevice(member);

    await createClient(owner);

    await expect
      .poll(() => messages, POLL_OPTIONS)
      .toMatchObject([PULL, { type: 'notification', payload: { title: 'Léa Martin' } }]);
  });

  it('closes for an unknown token', async () => {
    expect(await openSocket('unknown').closeCode).toBe(4401);
  });

  it.each([
    ['the session signs out', () => member.http.post('/auth/sign-out')],
    ['the member is removed', () => owner.http.delete(`/members/${member.id}`)],
    ['the account is deleted', () => member.http.delete('/me').send({ password: TEST_PASSWORD })],
    [
      'the organisation is deleted',
      () => owner.http.delete('/organisations/current').send({ password: TEST_PASSWORD }),
    ],
  ])('closes when %s', async (_name, endSession) => {
    const { closeCode } = await connectDevice(member);

    await endSession().expect(204);

    expect(await closeCode).toBe(4401);
  });

  it('signals again after PostgreSQL has closed the LISTEN connection', async () => {
    const { closeCode } = await connectDevice(member);
    await server.database.execute(sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query like 'listen %'
    `);
    await closeCode;
    const { messages } = await connectDevice(member);

    await createClient(owner);

    await expect.poll(() => messages, POLL_OPTIONS).toEqual([PULL]);
  });
});
