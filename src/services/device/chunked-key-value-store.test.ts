import { MemoryKeyValueStore } from '@dev/services/memory-stores';
import { ChunkedKeyValueStore } from './chunked-key-value-store';

const ANDROID_MAX_VALUE_BYTES = 2_000_000;
const LONG_VALUE = '音'.repeat(1_200_000);

let disk;
let store;

beforeEach(() => {
  disk = new MemoryKeyValueStore();
  store = new ChunkedKeyValueStore(disk);
});

it('stores a long value in parts that Android can read', async () => {
  await store.write([['shard', LONG_VALUE]]);

  const valueSizes = [...disk.values.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...valueSizes)).toBeLessThan(ANDROID_MAX_VALUE_BYTES);
});

it('reads a long value back whole', async () => {
  await store.write([['shard', LONG_VALUE]]);

  expect(await store.read(['shard'])).toEqual([['shard', LONG_VALUE]]);
});

it('never splits a surrogate pair', async () => {
  await store.write([['shard', `a${'🎧'.repeat(300_000)}`]]);

  expect([...disk.values.values()].every((value) => value.isWellFormed())).toBe(true);
});

it('reads a value that was stored without chunks', async () => {
  await disk.write([['shard', LONG_VALUE]]);

  expect(await store.read(['shard'])).toEqual([['shard', LONG_VALUE]]);
});

it('reads the short value that replaced a long one', async () => {
  await store.write([['shard', LONG_VALUE]]);
  await store.write([['shard', '{}']]);

  expect(await store.read(['shard'])).toEqual([['shard', '{}']]);
});

it('lists no chunk key', async () => {
  await store.write([['shard', LONG_VALUE]]);

  expect(await store.listKeys()).toEqual(['shard']);
});

it('removes the chunks with their key', async () => {
  await store.write([['music/aa', LONG_VALUE]]);

  await store.remove(['music/aa']);

  expect(await disk.listKeys()).toEqual([]);
});
