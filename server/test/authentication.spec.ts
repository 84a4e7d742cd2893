import { eq, sql } from 'drizzle-orm';
import request from 'supertest';
import { sessions } from '../src/auth/sessions.table.js';
import { users } from '../src/users/users.table.js';
import { useTestServer } from './support/test-server.js';
import { createUser, signIn, TEST_PASSWORD, TestUser } from './support/test-user.js';

const server = useTestServer();

function signUp(fields) {
  return request(server.url)
    .post('/auth/sign-up')
    .send({ email: 'new@example.com', password: TEST_PASSWORD, displayName: 'Alex', ...fields });
}

function setSessionExpiry(user, interval) {
  return server.database
    .update(sessions)
    .set({ expiresAt: sql`now() + ${interval}::interval` })
    .where(eq(sessions.userId, user.id));
}

describe('sign-up', () => {
  it('returns a token for a user without an organisation', async () => {
    const { body } = await signUp({ email: 'alex@example.com' }).expect(201);

    const profile = await new TestUser(server, body).http.get('/me');

    expect(profile.body).toMatchObject({ email: 'alex@example.com', orgId: null });
  });

  it('refuses a taken address, ignoring case and surrounding spaces', async () => {
    await signUp({ email: 'taken@example.com' });

    const { body } = await signUp({ email: ' Taken@Example.COM ' });

    expect(body).toMatchObject({ statusCode: 409, code: 'EMAIL_TAKEN' });
  });

  it('stores the password as an Argon2id hash', async () => {
    const { user } = (await signUp({ email: 'hashed@example.com' })).body;

    const [row] = await server.database.select().from(users).where(eq(users.id, user.id));

    expect(row.passwordHash).toMatch(/^\$argon2id\$/);
  });

  it.each([
    ['a 7-character password', 'password', '1234567'],
    ['a 201-character password', 'password', 'x'.repeat(201)],
    ['a numeric password', 'password', 12345678],
    ['an address without a domain', 'email', 'alex@'],
    ['two addresses', 'email', 'a@example.com,b@example.com'],
    ['a line break in the address', 'email', 'a@example.com\nBcc: b'],
    ['a NUL character in the name', 'displayName', 'Al\0ex'],
    ['a blank name', 'displayName', '  '],
  ])('refuses %s, naming the field', async (_description, field, value) => {
    const { body } = await signUp({ [field]: value });

    expect(body).toMatchObject({ statusCode: 400, details: expect.stringContaining(field) });
  });

  it('refuses malformed JSON', async () => {
    const { body } = await request(server.url).post('/auth/sign-up').type('json').send('{"email":');

    expect(body).toMatchObject({ statusCode: 400, code: 'MALFORMED_REQUEST' });
  });

  it('refuses a request without a body', async () => {
    const { body } = await request(server.url).post('/auth/sign-up');

    expect(body).toMatchObject({ statusCode: 400, code: 'INVALID_INPUT' });
  });
});

describe('sign-in', () => {
  it('ignores the case and surrounding spaces of the address', async () => {
    const user = await createUser(server);

    const { body } = await signIn(server, ` ${user.email.toUpperCase()} `);

    expect(body.user.id).toBe(user.id);
  });

  it('answers alike for a wrong password and an unknown address', async () => {
    const user = await createUser(server);

    const wrongPassword = await signIn(server, user.email, 'wrong password');
    const unknownAddress = await signIn(server, 'nobody@example.com');

    expect(wrongPassword.status).toBe(401);
    expect(unknownAddress.body).toEqual(wrongPassword.body);
  });

  it('accepts a password whose accents are encoded in another Unicode form', async () => {
    await signUp({ email: 'accents@example.com', password: 'fête d’été'.normalize('NFC') });

    const response = await signIn(server, 'accents@example.com', 'fête d’été'.normalize('NFD'));

    expect(response.status).toBe(200);
  });
});

describe('sessions', () => {
  it('stores no token in clear text', async () => {
    const user = await createUser(server);

    const rows = await server.database.select().from(sessions);

    expect(JSON.stringify(rows)).not.toContain(user.token);
  });

  it('refuses an unknown token', async () => {
    const { body } = await request(server.url).get('/me').auth('unknown', { type: 'bearer' });

    expect(body).toMatchObject({ statusCode: 401, code: 'UNAUTHENTICATED' });
  });

  it('refuses an expired token', async () => {
    const user = await createUser(server);
    await setSessionExpiry(user, '-1 second');

    expect((await user.http.get('/me')).status).toBe(401);
  });

  it('extends a session that is in use', async () => {
    const user = await createUser(server);
    await setSessionExpiry(user, '1 day');

    await user.http.get('/me');

    const [row] = await server.database.select().from(sessions).where(eq(sessions.userId, user.id));
    expect((row.expiresAt - Date.now()) / 86_400_000).toBeCloseTo(90, 0);
  });

  it('revokes only the signed-out token', async () => {
    const user = await createUser(server);
    const secondDevice = new TestUser(server, (await signIn(server, user.email)).body);

    await user.http.post('/auth/sign-out').expect(204);

    expect((await user.http.get('/me')).status).toBe(401);
    expect((await secondDevice.http.get('/me')).status).toBe(200);
  });
});

describe('password verification', () => {
  it.each([
    [204, 'the correct password', TEST_PASSWORD],
    [403, 'a wrong password', 'wrong password'],
  ])('answers %i to %s', async (expectedStatus, _description, password) => {
    const user = await createUser(server);

    const response = await user.http.post('/auth/verify-password').send({ password });

    expect(response.status).toBe(expectedStatus);
  });
});

describe('password change', () => {
  function changePassword(user, currentPassword = TEST_PASSWORD) {
    return user.http
      .post('/auth/change-password')
      .send({ currentPassword, newPassword: 'new password' });
  }

  it('replaces the password', async () => {
    const user = await createUser(server);

    await changePassword(user).expect(204);

    expect((await signIn(server, user.email, 'new password')).status).toBe(200);
    expect((await signIn(server, user.email, TEST_PASSWORD)).status).toBe(401);
  });

  it('revokes every token except the caller’s', async () => {
    const user = await createUser(server);
    const secondDevice = new TestUser(server, (await signIn(server, user.email)).body);

    await changePassword(user);

    expect((await user.http.get('/me')).status).toBe(200);
    expect((await secondDevice.http.get('/me')).status).toBe(401);
  });

  it('refuses a wrong current password', async () => {
    const user = await createUser(server);

    const { body } = await changePassword(user, 'wrong password');

    expect(body).toMatchObject({ statusCode: 403, code: 'INCORRECT_PASSWORD' });
  });
});
