import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from '../file-store';
import { allocateTemporaryFile, getTemporaryDirectory } from './temporary-files';

function prepareDestination(path: string): File {
  const file = new File(Paths.document, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

async function deleteIfExists(entry: File | Directory): Promise<void> {
  if (entry.exists) entry.delete();
}

export const nativeFileStore: FileStore = {
  getUri: (path) => new File(Paths.document, path).uri,
  async listFileNames(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  async copyFile(sourceUri, path) {
    await new File(sourceUri).copy(prepareDestination(path), { overwrite: true });
  },
  async moveFile(sourceUri, path) {
    await new File(sourceUri).move(prepareDestination(path), { overwrite: true });
  },
  removeFile: (path) => deleteIfExists(new File(Paths.document, path)),
  removeDirectory: (directoryPath) => deleteIfExists(new Directory(Paths.document, directoryPath)),
  async writeTemporaryFile(content) {
    const file = allocateTemporaryFile();
    file.create();
    file.write(content);
    return file.uri;
  },
  clearTemporaryFiles: () => deleteIfExists(getTemporaryDirectory()),
};
