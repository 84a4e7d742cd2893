import { AxiosError, isAxiosError } from 'axios';
import type { ErrorBody } from './generated';
import { zErrorBody } from './generated/zod.gen';

/** Returns the server's error body. A proxy's or captive portal's reply has none. */
export function getRefusal(error: unknown): ErrorBody | undefined {
  return isAxiosError(error) ? zErrorBody.safeParse(error.response?.data).data : undefined;
}

/** Whether the request got no answer from the Cuebook server. */
export function isConnectionError(error: unknown): boolean {
  return isAxiosError(error) && getRefusal(error) === undefined;
}

export function isTimeoutError(error: unknown): boolean {
  return isAxiosError(error) && error.code === AxiosError.ECONNABORTED;
}
