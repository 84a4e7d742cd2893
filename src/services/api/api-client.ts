import { create as createAxiosInstance, type AxiosAdapter } from 'axios';
import { getRefusal } from './api-errors';
import type { ErrorBody } from './generated';
import { createClient, type Client } from './generated/client';

const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = Client;

export interface ApiConnection {
  baseUrl: string;
  /** Replaces the HTTP transport. */
  adapter?: AxiosAdapter;
}

export interface ApiCredentials {
  token: string;
  /** Cancels the client's requests when the session ends. */
  signal: AbortSignal;
  onUnauthenticated: (refusal: ErrorBody) => void;
}

/** Creates the `client` argument of the generated API functions. */
export function createApiClient(
  connection: ApiConnection,
  credentials?: ApiCredentials,
): ApiClient {
  const axios = createAxiosInstance({ timeout: REQUEST_TIMEOUT_MS, adapter: connection.adapter });
  axios.interceptors.response.use(undefined, (error: unknown) => {
    const refusal = getRefusal(error);
    if (refusal?.statusCode === 401) credentials?.onUnauthenticated(refusal);
    throw error;
  });
  return createClient({
    axios,
    baseURL: connection.baseUrl,
    auth: credentials?.token,
    signal: credentials?.signal,
    throwOnError: true,
  });
}
