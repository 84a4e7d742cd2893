import type { ApiClient } from '@/services/api/api-client';
import type { LiveMessage, PushPayload } from '@/services/api/generated';
import type { LiveSocket } from '@/services/device/live-socket';
import { calculateRetryDelayMs } from '../backoff';

/** The server sends a heartbeat every 30 seconds. */
const SILENCE_TIMEOUT_MS = 75_000;
const CLOSE_CODE_UNAUTHENTICATED = 4401;

interface LiveConnectionDependencies {
  liveSocket: LiveSocket;
  client: ApiClient;
  signal: AbortSignal;
  requestSync: () => void;
  onNotification: (payload: PushPayload) => void;
}

/** Keeps one WebSocket open, and reopens it with backoff until `signal` is aborted. */
export class LiveConnection {
  private closeSocket: (() => void) | undefined;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(private readonly dependencies: LiveConnectionDependencies) {
    dependencies.signal.addEventListener('abort', () => this.disconnect());
  }

  /** Replaces any open socket, which a suspension or a network change may have broken unnoticed. */
  connect(): void {
    const { liveSocket, client, signal } = this.dependencies;
    this.disconnect();
    if (signal.aborted) return;

    const { baseURL, auth } = client.getConfig();
    this.closeSocket = liveSocket.connect({
      url: `${baseURL}/live`.replace(/^http/, 'ws'),
      token: String(auth),
      onMessage: (message) => this.handleMessage(message),
      onClose: (code) => this.handleClose(code),
    });
    this.scheduleReconnect(SILENCE_TIMEOUT_MS);
  }

  private disconnect(): void {
    clearTimeout(this.reconnectTimer);
    this.closeSocket?.();
    this.closeSocket = undefined;
  }

  private handleMessage(message: LiveMessage): void {
    this.failureCount = 0;
    this.scheduleReconnect(SILENCE_TIMEOUT_MS);
    if (message.type === 'pull') this.dependencies.requestSync();
    if (message.type === 'notification') this.dependencies.onNotification(message.payload);
  }

  private handleClose(code: number | undefined): void {
    // The 401 that the sync receives says why the session ended, and signs the user out.
    if (code === CLOSE_CODE_UNAUTHENTICATED) this.dependencies.requestSync();
    this.scheduleReconnect(calculateRetryDelayMs(++this.failureCount));
  }

  private scheduleReconnect(delayMs: number): void {
    clearTimeout(this.reconnectTimer);
    this.reconnectTimer = setTimeout(() => this.connect(), delayMs);
  }
}
