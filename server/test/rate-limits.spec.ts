import { sql } from 'drizzle-orm';
import request from 'supertest';
import { rateLimits } from '../src/rate-limits/rate-limits.table.js';
import { useTestServer } from './support/test-server.js';
import { createOwner } from './support/test-user.js';

const server = useTestServer();

function sendConcurrently(requestCount, sendRequest) {
  return Promise.all(Array.from({ length: requestCount }, sendRequest));
}

function attemptSignIn() {
  return request(server.url).post('/auth/sign-in').send({});
}

describe('rate limits', () => {
  it.each([
    ['post', '/auth/sign-in'],
    ['post', '/auth/verify-password'],
    ['post', '/auth/change-password'],
    ['post', '/auth/password-reset/request'],
    ['post', '/auth/password-reset/confirm'],
    ['post', '/reset-password'],
    ['post', '/invites/accept'],
    ['post', '/auth/sign-up'],
    ['delete', '/me'],
    ['delete', '/organisations/current'],
  ])('refuses the 31st request in a minute to %s %s', async (method, path) => {
    const owner = await createOwner(server);
    await server.database.delete(rateLimits);

    const responses = await sendConcurrently(31, () => owner.http[method](path).send({}));

    expect(responses.filter((response) => response.status === 429)).toHaveLength(1);
  });

  it('accepts requests again after the minute', async () => {
    await sendConcurrently(31, attemptSignIn);

    await server.database
      .update(rateLimits)
      .set({ expiresAt: sql`${rateLimits.expiresAt} - interval '1 minute'` });

    expect((await attemptSignIn()).status).toBe(400);
  });

  it('ignores X-Forwarded-For when no proxy is trusted', async () => {
    await sendConcurrently(30, attemptSignIn);

    const { body } = await attemptSignIn().set('X-Forwarded-For', '203.0.113.7');

    expect(body).toMatchObject({ statusCode: 429, code: 'TOO_MANY_REQUESTS' });
  });

  it('counts each route separately', async () => {
    await sendConcurrently(31, attemptSignIn);

    const response = await request(server.url)
      .post('/auth/password-reset/request')
      .send({ email: 'alex@example.com' });

    expect(response.status).toBe(204);
  });
});
