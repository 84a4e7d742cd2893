/** The settings that modules inject. The class is also their injection token. */
export abstract class ServerConfig {
  abstract readonly databaseUrl: string;
  /** The origin of links in e-mails and public pages, without a trailing slash. */
  abstract readonly publicUrl: string;
  abstract readonly storageDirectory: string;
  abstract readonly trustedProxyCount: number;
  abstract readonly logLevel: 'info' | 'warn' | 'error' | 'silent';
}
