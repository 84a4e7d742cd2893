import { eq, getTableName, sql } from 'drizzle-orm';
import pg from 'pg';
import { sessions } from '../src/auth/sessions.table.js';
import { EXPIRING_TABLES, ExpiredRowsService } from '../src/maintenance/expired-rows.service.js';
import { useTestServer } from './support/test-server.js';
import { createUser } from './support/test-user.js';

const server = useTestServer();

describe('pruning', () => {
  it('deletes expired rows and keeps the others', async () => {
    const expiredUser = await createUser(server);
    const activeUser = await createUser(server);
    await server.database
      .update(sessions)
      .set({ expiresAt: sql`now() - interval '1 second'` })
      .where(eq(sessions.userId, expiredUser.id));

    await server.application.get(ExpiredRowsService).pruneExpiredRows();

    const remainingSessions = await server.database.select().from(sessions);
    expect(remainingSessions.map((session) => session.userId)).toEqual([activeUser.id]);
  });

  it('covers every table with an expires_at column', async () => {
    const { rows } = await server.database.execute(
      sql`select table_name from information_schema.columns where column_name = 'expires_at'`,
    );

    expect(new Set(EXPIRING_TABLES.map(getTableName))).toEqual(
      new Set(rows.map((row) => row.table_name)),
    );
  });
});

describe('transactions', () => {
  it('returns the connection to the pool when begin fails', async () => {
    const pool = server.database.$client;
    vi.spyOn(pg.Client.prototype, 'query').mockRejectedValueOnce(new Error('Connection lost'));

    await expect(server.database.transaction(async () => {})).rejects.toThrow('begin');

    expect(pool.idleCount).toBe(pool.totalCount);
  });
});
