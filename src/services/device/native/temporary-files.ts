import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|[\]{}^%#\n]/g;

export function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, 'temporary');
}

/** Returns a file that does not exist yet, in a new directory so that its name is free. */
export function allocateTemporaryFile(fileName = 'file'): File {
  const directory = new Directory(getTemporaryDirectory(), randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, fileName.replace(RESERVED_FILE_NAME_CHARACTERS, '-'));
}

/** Another app takes a file's name and type from its path. */
export async function createNamedCopy(uri: string, fileName: string): Promise<File> {
  const copy = allocateTemporaryFile(fileName);
  await new File(uri).copy(copy);
  return copy;
}
