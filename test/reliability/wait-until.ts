import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;
const TIMEOUT_MS = 30_000;

export async function waitUntil(isConditionMet) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (!(await isConditionMet())) {
    if (Date.now() > deadlineMs) throw new Error(`Condition not met within ${TIMEOUT_MS} ms`);
    await sleep(POLL_INTERVAL_MS);
  }
}
