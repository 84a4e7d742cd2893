import type { KeyValuePair, KeyValueStore } from '@/services/device/key-value-store';
import type { SecureStore } from '@/services/device/secure-store';

export class MemoryKeyValueStore implements KeyValueStore {
  readonly values = new Map<string, string>();
  /** Makes every write fail, like a phone without free storage. */
  isFull = false;

  async listKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async read(keys: string[]): Promise<KeyValuePair[]> {
    return keys.flatMap((key): KeyValuePair[] => {
      const value = this.values.get(key);
      return value === undefined ? [] : [[key, value]];
    });
  }

  async write(pairs: KeyValuePair[]): Promise<void> {
    if (this.isFull) throw new Error('Database or disk is full');
    for (const [key, value] of pairs) this.values.set(key, value);
  }

  async remove(keys: string[]): Promise<void> {
    for (const key of keys) this.values.delete(key);
  }
}

export class MemorySecureStore implements SecureStore {
  readonly values = new Map<string, string>();

  async read(key: string): Promise<string | null> {
    return this.values.get(key) ?? null;
  }

  async write(key: string, value: string): Promise<void> {
    this.values.set(key, value);
  }

  async remove(key: string): Promise<void> {
    this.values.delete(key);
  }
}
