import type { LiveMessage } from '../api/generated';

export interface LiveSocketRequest {
  url: string;
  token: string;
  onMessage: (message: LiveMessage) => void;
  /** Also called if the connection fails to open. Not called after the caller closes it. */
  onClose: (code: number | undefined) => void;
}

export interface LiveSocket {
  /** Returns the function that closes the connection. */
  connect(request: LiveSocketRequest): () => void;
}
