import request from 'supertest';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

describe('GET /health', () => {
  it('answers 200 without a token', async () => {
    const response = await request(server.url).get('/health');

    expect(response).toMatchObject({ status: 200, body: { status: 'ok' } });
  });

  it('answers 503 when the database query fails', async () => {
    vi.spyOn(server.database, 'execute').mockRejectedValueOnce(new Error('Connection terminated'));

    const { body } = await request(server.url).get('/health');

    expect(body).toMatchObject({ statusCode: 503, code: 'DATABASE_UNAVAILABLE' });
  });
});
