import { createRequire } from 'node:module';
import path from 'node:path';

// A self-reference resolves to the same directory from src/, dist/ and dist-dev/.
const PACKAGE_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve('cuebook-server/package.json'),
);

/** Resolves a path relative to the directory of the server's `package.json`. */
export function resolvePackagePath(...segments: string[]): string {
  return path.join(PACKAGE_DIRECTORY, ...segments);
}
