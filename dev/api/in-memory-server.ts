import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import { InMemoryDatabase } from './in-memory-database';
import { Refusal, type Routes } from './route';
import { ROUTES } from './routes';

function matchRoute(routePattern: string, requestLine: string): Record<string, string> | undefined {
  const expression = new RegExp(`^${routePattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  const match = expression.exec(requestLine);
  return match ? { ...match.groups } : undefined;
}

/** An axios adapter that stores records. It has none of the real server's business rules. */
export class InMemoryServer {
  readonly database = new InMemoryDatabase();
  /** A test replaces a handler to make its route refuse. */
  readonly routes: Routes = { ...ROUTES };
  /** Each received request, as `METHOD /path`. */
  readonly requestLog: string[] = [];
  isReachable = true;

  readonly adapter: AxiosAdapter = async (config) => {
    if (!this.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const response = { statusText: '', headers: {}, config };
    try {
      const reply: unknown = await this.handleRequest(config);
      return {
        ...response,
        status: 200,
        data: reply instanceof Blob ? reply : JSON.stringify(reply),
      };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const refusal = {
        ...response,
        status: error.body.statusCode,
        data: JSON.stringify(error.body),
      };
      if (config.validateStatus?.(refusal.status)) return refusal;
      throw new AxiosError(error.message, AxiosError.ERR_BAD_REQUEST, config, undefined, refusal);
    }
  };

  private handleRequest(config: InternalAxiosRequestConfig): unknown {
    const url = new URL(config.url ?? '');
    const requestLine = `${config.method?.toUpperCase()} ${url.pathname}`;
    this.requestLog.push(requestLine);

    for (const [routePattern, handler] of Object.entries(this.routes)) {
      const params = matchRoute(routePattern, requestLine);
      if (!params) continue;
      return handler({
        database: this.database,
        body: (typeof config.data === 'string' ? JSON.parse(config.data) : config.data) as never,
        query: url.searchParams,
        params,
        token: String(config.headers.Authorization).replace('Bearer ', ''),
      });
    }
    throw new Refusal(404, 'NOT_FOUND', "We couldn't find that.");
  }
}
