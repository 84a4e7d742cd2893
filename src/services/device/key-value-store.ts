export type KeyValuePair = [key: string, value: string];

export interface KeyValueStore {
  listKeys(): Promise<readonly string[]>;
  /** Returns the pairs of the keys that exist. */
  read(keys: string[]): Promise<KeyValuePair[]>;
  /** Resolves once all pairs are on disk. */
  write(pairs: KeyValuePair[]): Promise<void>;
  remove(keys: string[]): Promise<void>;
}
