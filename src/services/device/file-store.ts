/**
 * Files in the documents directory, which the OS does not clear. Store a `path`, never its URI:
 * on iOS the directory moves when the app is updated.
 */
export interface FileStore {
  getUri(path: string): string;
  /** Returns no names if the directory does not exist. */
  listFileNames(directoryPath: string): Promise<string[]>;
  /** Creates missing directories, and replaces an existing file. So does `moveFile`. */
  copyFile(sourceUri: string, path: string): Promise<void>;
  moveFile(sourceUri: string, path: string): Promise<void>;
  /** Does nothing if the file does not exist. So does `removeDirectory`. */
  removeFile(path: string): Promise<void>;
  removeDirectory(directoryPath: string): Promise<void>;
  /** Writes to the cache directory, and returns the file's URI. */
  writeTemporaryFile(content: string | Uint8Array<ArrayBuffer>): Promise<string>;
  clearTemporaryFiles(): Promise<void>;
}
