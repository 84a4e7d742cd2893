import type { FileStore } from '@/services/device/file-store';

const DOCUMENTS_URI = 'file:///documents/';
const CACHE_URI = 'file:///cache/';

/** Blobs by URI: a `Map` in tests, IndexedDB in the preview. */
export interface BlobStorage {
  keys(): Iterable<string> | Promise<Iterable<string>>;
  get(uri: string): Blob | undefined | Promise<Blob | undefined>;
  set(uri: string, blob: Blob): unknown;
  delete(uri: string): unknown;
}

export class BlobFileStore implements FileStore {
  constructor(private readonly storage: BlobStorage = new Map()) {}

  getUri(path: string): string {
    return DOCUMENTS_URI + path;
  }

  async readBlob(uri: string): Promise<Blob> {
    const blob = await this.storage.get(uri);
    if (!blob) throw new Error(`File ${uri} does not exist`);
    return blob;
  }

  async listFileNames(directoryPath: string): Promise<string[]> {
    const prefix = this.getUri(`${directoryPath}/`);
    return (await this.listUris(prefix)).map((uri) => uri.slice(prefix.length));
  }

  async copyFile(sourceUri: string, path: string): Promise<void> {
    await this.storage.set(this.getUri(path), await this.readBlob(sourceUri));
  }

  async moveFile(sourceUri: string, path: string): Promise<void> {
    await this.copyFile(sourceUri, path);
    await this.storage.delete(sourceUri);
  }

  async removeFile(path: string): Promise<void> {
    await this.storage.delete(this.getUri(path));
  }

  removeDirectory(directoryPath: string): Promise<void> {
    return this.removeAll(this.getUri(`${directoryPath}/`));
  }

  async writeTemporaryFile(content: BlobPart): Promise<string> {
    const uri = CACHE_URI + crypto.randomUUID();
    await this.storage.set(uri, new Blob([content]));
    return uri;
  }

  /** Also stands for the OS clearing its cache. */
  clearTemporaryFiles(): Promise<void> {
    return this.removeAll(CACHE_URI);
  }

  private async listUris(prefix: string): Promise<string[]> {
    return [...(await this.storage.keys())].filter((uri) => uri.startsWith(prefix));
  }

  private async removeAll(prefix: string): Promise<void> {
    for (const uri of await this.listUris(prefix)) await this.storage.delete(uri);
  }
}
