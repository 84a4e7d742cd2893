import type { KeyValuePair, KeyValueStore } from './key-value-store';

/** In UTF-16 code units, so at most 1.5 MB as UTF-8. */
const MAX_CHUNK_LENGTH = 500_000;
const CHUNK_KEY_PREFIX = 'chunks-v1/';
/** Followed by the chunk count, it is stored in place of a long value. */
const CHUNK_COUNT_MARKER = 'chunks-v1:';
const HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]/;

function splitIntoChunks(value: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < value.length;) {
    let end = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair has no UTF-8 encoding.
    if (HIGH_SURROGATE_PATTERN.test(value.charAt(end - 1))) end--;
    chunks.push(value.slice(start, end));
    start = end;
  }
  return chunks;
}

function getChunkKey(key: string, index: number): string {
  return `${CHUNK_KEY_PREFIX}${key}/${index}`;
}

function getOwnerKey(chunkKey: string): string {
  return chunkKey.slice(CHUNK_KEY_PREFIX.length, chunkKey.lastIndexOf('/'));
}

function isChunkKey(key: string): boolean {
  return key.startsWith(CHUNK_KEY_PREFIX);
}

function splitPair([key, value]: KeyValuePair): KeyValuePair[] {
  if (value.length <= MAX_CHUNK_LENGTH) return [[key, value]];
  const chunks = splitIntoChunks(value);
  return [
    [key, `${CHUNK_COUNT_MARKER}${chunks.length}`],
    ...chunks.map((chunk, index): KeyValuePair => [getChunkKey(key, index), chunk]),
  ];
}

/**
 * Stores a long value under several keys, because Android's AsyncStorage cannot read a value above
 * 2 MB. `store` must write all pairs of a call atomically, as that one does.
 */
export class ChunkedKeyValueStore implements KeyValueStore {
  constructor(private readonly store: KeyValueStore) {}

  async listKeys(): Promise<string[]> {
    return (await this.store.listKeys()).filter((key) => !isChunkKey(key));
  }

  async read(keys: string[]): Promise<KeyValuePair[]> {
    const pairs: KeyValuePair[] = [];
    for (const [key, value] of await this.store.read(keys)) {
      const isChunked = value.startsWith(CHUNK_COUNT_MARKER);
      pairs.push([key, isChunked ? await this.readChunks(key, value) : value]);
    }
    return pairs;
  }

  write(pairs: KeyValuePair[]): Promise<void> {
    return this.store.write(pairs.flatMap(splitPair));
  }

  async remove(keys: string[]): Promise<void> {
    const removedKeys = new Set(keys);
    const chunkKeys = (await this.store.listKeys()).filter(
      (key) => isChunkKey(key) && removedKeys.has(getOwnerKey(key)),
    );
    await this.store.remove([...keys, ...chunkKeys]);
  }

  private async readChunks(key: string, marker: string): Promise<string> {
    const chunkCount = Number(marker.slice(CHUNK_COUNT_MARKER.length));
    const chunkKeys = Array.from({ length: chunkCount }, (_, index) => getChunkKey(key, index));
    const chunksByKey = new Map(await this.store.read(chunkKeys));
    return chunkKeys.map((chunkKey) => chunksByKey.get(chunkKey)).join('');
  }
}
