import type { ApiClient } from '@/services/api/api-client';
import { pushMutations } from '@/services/api/generated';
import type { OutboxEntry } from '@/store/outbox-slice';
import type { AppStore } from '@/store/store';
import { selectPendingEntries } from '@/store/sync-selectors';
import type { Outbox } from './outbox';

const MAX_BATCH_MUTATION_COUNT = 500;
/** Well below the server's 5 MB, so that a batch uploads within the timeout on a weak signal. */
const MAX_BATCH_CHARACTER_COUNT = 300_000;

function takeBatch(entries: OutboxEntry[]): OutboxEntry[] {
  const batch: OutboxEntry[] = [];
  let characterCount = 0;
  for (const entry of entries.slice(0, MAX_BATCH_MUTATION_COUNT)) {
    characterCount += JSON.stringify(entry.mutation).length;
    if (batch.length > 0 && characterCount > MAX_BATCH_CHARACTER_COUNT) break;
    batch.push(entry);
  }
  return batch;
}

/** Sends the pending mutations in order, one request at a time. */
export async function pushPendingMutations(
  client: ApiClient,
  store: AppStore,
  outbox: Outbox,
): Promise<void> {
  for (;;) {
    const batch = takeBatch(selectPendingEntries(store.getState()));
    if (batch.length === 0) return;
    const { data } = await pushMutations({
      client,
      body: { sentAt: new Date().toISOString(), mutations: batch.map((entry) => entry.mutation) },
    });
    await outbox.recordResults(batch, data.results);
  }
}
