import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { Logger } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { SMTPServer } from 'smtp-server';
import request from 'supertest';
import { passwordResetTokens } from '../src/auth/password-reset-tokens.table.js';
import { createSmtpMailer } from '../src/mail/smtp-mailer.js';
import { useTestServer } from './support/test-server.js';
import { createUser, signIn, TEST_PASSWORD } from './support/test-user.js';

const REJECTED_ADDRESS = 'mailbox-full@example.com';
const receivedMails = [];

const smtpServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _session, callback) =>
    callback(address === REJECTED_ADDRESS ? new Error('Mailbox full') : undefined),
  async onData(stream, { envelope }, callback) {
    // Undoes the quoted-printable encoding of line breaks and equals signs.
    const source = (await readText(stream)).replaceAll('=\r\n', '').replaceAll('=3D', '=');
    receivedMails.push({ to: envelope.rcptTo[0].address, source });
    callback();
  },
});
await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
afterAll(() => smtpServer.close());

const smtpUrl = `smtp://127.0.0.1:${smtpServer.server.address().port}`;
const server = useTestServer(() => ({
  mailer: createSmtpMailer(smtpUrl, 'Cuebook <no-reply@example.com>'),
}));

function requestReset(email) {
  return request(server.url).post('/auth/password-reset/request').send({ email });
}

function confirmReset(token, password = 'new password') {
  return request(server.url).post('/auth/password-reset/confirm').send({ token, password });
}

function waitForMail(email) {
  return vi.waitUntil(() => receivedMails.find((mail) => mail.to === email), { timeout: 20_000 });
}

async function requestResetToken(user) {
  receivedMails.length = 0;
  await requestReset(user.email).expect(204);
  return /token=([\w-]+)/.exec((await waitForMail(user.email)).source)[1];
}

describe('password reset request', () => {
  it('mails a link on PUBLIC_URL over SMTP, whatever the Host header says', async () => {
    const user = await createUser(server);

    await requestReset(` ${user.email.toUpperCase()} `).set('Host', 'other.example');

    const { source } = await waitForMail(user.email);
    expect(source).toMatch(/http:\/\/localhost\/reset-password\?token=[\w-]{32}\r\n/);
  });

  it('answers 204 for an unknown address', async () => {
    expect((await requestReset('nobody@example.com')).status).toBe(204);
  });

  it('logs an SMTP rejection without revealing it to the caller', async () => {
    const logError = vi.spyOn(Logger.prototype, 'error').mockReturnValueOnce();
    await request(server.url)
      .post('/auth/sign-up')
      .send({ email: REJECTED_ADDRESS, password: TEST_PASSWORD, displayName: 'Alex' });

    await requestReset(REJECTED_ADDRESS).expect(204);

    await vi.waitUntil(() => logError.mock.calls.length > 0, { timeout: 20_000 });
    expect(logError).toHaveBeenCalledWith(expect.objectContaining({ responseCode: 550 }));
  });

  it('stores no token in clear text', async () => {
    const token = await requestResetToken(await createUser(server));

    const rows = await server.database.select().from(passwordResetTokens);

    expect(JSON.stringify(rows)).not.toContain(token);
  });
});

describe('password reset confirmation', () => {
  it('replaces the password', async () => {
    const user = await createUser(server);

    await confirmReset(await requestResetToken(user), 'new password').expect(204);

    expect((await signIn(server, user.email, 'new password')).status).toBe(200);
    expect((await signIn(server, user.email, TEST_PASSWORD)).status).toBe(401);
  });

  it('revokes the user’s sessions', async () => {
    const user = await createUser(server);

    await confirmReset(await requestResetToken(user));

    expect((await user.http.get('/me')).status).toBe(401);
  });

  it('accepts a token once, even from concurrent requests', async () => {
    const token = await requestResetToken(await createUser(server));

    const responses = await Promise.all([confirmReset(token), confirmReset(token)]);

    expect(new Set(responses.map((response) => response.status))).toEqual(new Set([204, 400]));
  });

  it('revokes the user’s other reset tokens', async () => {
    const user = await createUser(server);
    const firstToken = await requestResetToken(user);

    await confirmReset(await requestResetToken(user));

    expect((await confirmReset(firstToken)).body.code).toBe('RESET_LINK_EXPIRED');
  });

  it('refuses a token after 1 hour', async () => {
    const user = await createUser(server);
    const token = await requestResetToken(user);
    await server.database
      .update(passwordResetTokens)
      .set({ expiresAt: sql`${passwordResetTokens.expiresAt} - interval '1 hour'` })
      .where(eq(passwordResetTokens.userId, user.id));

    expect((await confirmReset(token)).body.code).toBe('RESET_LINK_EXPIRED');
  });

  it('keeps the token usable after refusing a short password', async () => {
    const token = await requestResetToken(await createUser(server));

    await confirmReset(token, 'short').expect(400);

    expect((await confirmReset(token, 'long enough')).status).toBe(204);
  });
});

describe('password reset page', () => {
  function submitForm(token, form) {
    return request(server.url).post('/reset-password').query({ token }).type('form').send(form);
  }

  it('shows the form without consuming the token', async () => {
    const token = await requestResetToken(await createUser(server));

    const page = await request(server.url).get('/reset-password').query({ token });

    expect(page.text).toContain('Choose a new password');
    expect((await confirmReset(token)).status).toBe(204);
  });

  it('saves the submitted password', async () => {
    const user = await createUser(server);
    const form = { password: 'fête & été+1', repeatedPassword: 'fête & été+1' };

    const page = await submitForm(await requestResetToken(user), form);

    expect(page.text).toContain('Password changed');
    expect((await signIn(server, user.email, 'fête & été+1')).status).toBe(200);
  });

  it.each([
    [{ password: 'short', repeatedPassword: 'short' }, 'Use at least 8 characters.'],
    [{ password: 'new password', repeatedPassword: 'new passwort' }, 'The two passwords'],
    [{}, 'Enter a password.'],
  ])('shows the form again with an error for %j', async (form, expectedError) => {
    const token = await requestResetToken(await createUser(server));

    const page = await submitForm(token, form);

    expect(page).toMatchObject({ status: 400, text: expect.stringContaining(expectedError) });
  });

  it.each(['?token=unknown', '?token=a&token=b', '?token=%00', ''])(
    'says that the link has expired for the query "%s"',
    async (query) => {
      const page = await request(server.url).get(`/reset-password${query}`);

      expect(page).toMatchObject({ status: 410, text: expect.stringContaining('has expired') });
    },
  );
});
