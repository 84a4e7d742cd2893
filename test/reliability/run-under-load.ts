import { createOwner } from '@test/real-server/accounts';
import { SyncLoad } from '@test/real-server/sync-load';
import { waitUntil } from './wait-until';

/** Twice the size of the server's connection pool. */
const USER_COUNT = 20;

/** Runs `injectFault` until a sync fails. Returns the users' loads once each has synced again. */
export async function runUnderLoad(server, injectFault) {
  const owners = await Promise.all(Array.from({ length: USER_COUNT }, () => createOwner(server)));
  const loads = owners.map((owner) => new SyncLoad(owner));
  let isFaultOver = false;

  const runCyclesUntilRecovery = (load) =>
    waitUntil(async () => {
      const wasFaultOver = isFaultOver;
      const errorCount = load.errors.length;
      await load.runCycle();
      return wasFaultOver && load.errors.length === errorCount;
    });
  const injectFaultDuringWrites = async () => {
    await waitUntil(() => loads.some((load) => load.acknowledgedIds.length > 0));
    await waitUntil(async () => {
      await injectFault();
      return loads.some((load) => load.errors.length > 0);
    });
    isFaultOver = true;
  };
  await Promise.all([...loads.map(runCyclesUntilRecovery), injectFaultDuringWrites()]);
  return loads;
}

/** Checks that exactly the acknowledged writes are stored, and that pulls returned them. */
export async function expectNoLostWrite(loads, pool) {
  const { rows } = await pool.query('select id from clients where org_id = any($1)', [
    loads.map((load) => load.user.orgId),
  ]);
  const acknowledgedIds = loads.flatMap((load) => load.acknowledgedIds);

  expect(rows.map((row) => row.id).sort()).toEqual(acknowledgedIds.sort());
  expect(loads.flatMap((load) => load.listLostIds())).toEqual([]);
}
