import { readEnvironment } from '../src/config/environment.js';
import { resolvePackagePath } from '../src/config/package-path.js';
import type { ServerConfig } from '../src/config/server-config.js';

/** Gives every setting except the database a default for a developer's computer. */
export function createDevelopmentConfig(databaseUrl: string): ServerConfig & { port: number } {
  const environment = readEnvironment();
  const port = Number(environment.PORT ?? 3000);
  return {
    databaseUrl,
    port,
    publicUrl: environment.PUBLIC_URL ?? `http://localhost:${port}`,
    storageDirectory: environment.STORAGE_DIRECTORY ?? resolvePackagePath('storage'),
    trustedProxyCount: Number(environment.TRUST_PROXY ?? 0),
    logLevel: 'warn',
  };
}
