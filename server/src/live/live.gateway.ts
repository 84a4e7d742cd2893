import type { IncomingMessage } from 'node:http';
import type { OnModuleDestroy } from '@nestjs/common';
import { WebSocketGateway, type OnGatewayConnection, type OnGatewayInit } from '@nestjs/websockets';
import type { WebSocket } from 'ws';
import { SessionsService } from '../auth/sessions.service.js';
import { ApiError } from '../http/api-error.js';
import type { LiveMessage } from './live.schemas.js';
import { SignalListener } from './signal-listener.js';
import type { Signal } from './signals.js';

const HEARTBEAT_INTERVAL_MS = 30_000;
const MAX_INCOMING_MESSAGE_BYTES = 128;
const CLOSE_CODE_UNAUTHENTICATED = 4401;
const CLOSE_CODE_TRY_AGAIN = 1013;

interface Connection {
  socket: WebSocket;
  token: string;
  sessionId: string;
  userId: string;
  orgId: string;
  isAwaitingPong: boolean;
}

function sendMessage({ socket }: Connection, message: LiveMessage): void {
  socket.send(JSON.stringify(message));
}

/** The WebSocket API cannot set headers, so a client offers the subprotocols `bearer` and its token. */
function readToken(request: IncomingMessage): string {
  return request.headers['sec-websocket-protocol']?.split(',')[1]?.trim() ?? '';
}

/** Forwards signals to the devices that are connected to this instance. */
@WebSocketGateway({ path: '/live', maxPayload: MAX_INCOMING_MESSAGE_BYTES })
export class LiveGateway implements OnGatewayInit, OnGatewayConnection, OnModuleDestroy {
  private readonly connections = new Set<Connection>();
  private heartbeatTimer?: NodeJS.Timeout;

  constructor(
    private readonly sessions: SessionsService,
    private readonly signals: SignalListener,
  ) {}

  afterInit(): void {
    this.signals.on('signal', (signal) => this.forwardSignal(signal));
    // Signals may have been lost. A device that reconnects is authenticated again, and pulls.
    this.signals.on('subscribed', () => {
      for (const { socket } of this.connections) socket.close(CLOSE_CODE_TRY_AGAIN);
    });
    this.heartbeatTimer = setInterval(() => this.sendHeartbeats(), HEARTBEAT_INTERVAL_MS);
  }

  onModuleDestroy(): void {
    clearInterval(this.heartbeatTimer);
  }

  async handleConnection(socket: WebSocket, request: IncomingMessage): Promise<void> {
    const token = readToken(request);
    const identity = await this.authenticateOrClose(socket, token);
    if (!identity || socket.readyState !== socket.OPEN) return;

    const connection = { ...identity, socket, token, isAwaitingPong: false };
    this.connections.add(connection);
    socket.on('close', () => this.connections.delete(connection));
    socket.on('pong', () => (connection.isAwaitingPong = false));

    // The session may have ended before the connection could receive that signal.
    if (await this.authenticateOrClose(socket, token)) sendMessage(connection, { type: 'pull' });
  }

  private async authenticateOrClose(socket: WebSocket, token: string) {
    try {
      const { sessionId, userId, membership } = await this.sessions.authenticate(token);
      if (membership) return { sessionId, userId, orgId: membership.orgId };
      socket.close(CLOSE_CODE_UNAUTHENTICATED);
    } catch (error) {
      socket.close(error instanceof ApiError ? CLOSE_CODE_UNAUTHENTICATED : CLOSE_CODE_TRY_AGAIN);
    }
    return undefined;
  }

  private forwardSignal(signal: Signal): void {
    for (const connection of this.connections) {
      if (signal.type === 'recordsChanged' && signal.orgId === connection.orgId) {
        sendMessage(connection, { type: 'pull' });
      } else if (signal.type === 'notification' && signal.sessionId === connection.sessionId) {
        sendMessage(connection, { type: 'notification', payload: signal.payload });
      } else if (signal.type === 'sessionsEnded' && signal.userId === connection.userId) {
        void this.authenticateOrClose(connection.socket, connection.token);
      }
    }
  }

  /** A ping detects a dead device. The message lets a device, which cannot see pings, detect a dead link. */
  private sendHeartbeats(): void {
    for (const connection of this.connections) {
      if (connection.isAwaitingPong) {
        connection.socket.terminate();
      } else {
        connection.isAwaitingPong = true;
        connection.socket.ping();
        sendMessage(connection, { type: 'heartbeat' });
      }
    }
  }
}
