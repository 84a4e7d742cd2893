import type { KeyValuePair, KeyValueStore } from '@/services/device/key-value-store';
import { StorageError } from '@/services/error-message';

/** The keys of a store that start with a prefix. It stops writing once `signal` is aborted. */
export class ScopedStorage implements KeyValueStore {
  constructor(
    private readonly store: KeyValueStore,
    private readonly prefix: string,
    private readonly signal?: AbortSignal,
  ) {}

  createScope(name: string): ScopedStorage {
    return new ScopedStorage(this.store, `${this.prefix}${name}/`, this.signal);
  }

  async listKeys(): Promise<string[]> {
    const keys = await this.store.listKeys();
    return keys.filter((key) => key.startsWith(this.prefix)).map((key) => this.removePrefix(key));
  }

  async read(keys: string[]): Promise<KeyValuePair[]> {
    const pairs = await this.store.read(keys.map((key) => this.prefix + key));
    return pairs.map(([key, value]) => [this.removePrefix(key), value]);
  }

  async readValue(key: string): Promise<string | undefined> {
    const [pair] = await this.read([key]);
    return pair?.[1];
  }

  async readAll(): Promise<KeyValuePair[]> {
    return this.read(await this.listKeys());
  }

  async write(pairs: KeyValuePair[]): Promise<void> {
    if (pairs.length === 0) return;
    await this.modify(() =>
      this.store.write(pairs.map(([key, value]) => [this.prefix + key, value])),
    );
  }

  async remove(keys: string[]): Promise<void> {
    if (keys.length === 0) return;
    await this.modify(() => this.store.remove(keys.map((key) => this.prefix + key)));
  }

  async clear(): Promise<void> {
    await this.remove(await this.listKeys());
  }

  private async modify(operation: () => Promise<void>): Promise<void> {
    if (this.signal?.aborted) throw new Error(`Storage scope ${this.prefix} is closed`);
    try {
      await operation();
    } catch (error) {
      throw new StorageError(error);
    }
  }

  private removePrefix(key: string): string {
    return key.slice(this.prefix.length);
  }
}
