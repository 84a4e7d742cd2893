import { EventEmitter } from 'node:events';
import { Injectable, Logger, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import pg from 'pg';
import { ServerConfig } from '../config/server-config.js';
import { SIGNAL_CHANNEL, type Signal } from './signals.js';

const CONNECTION_TIMEOUT_MS = 10_000;
const RECONNECT_DELAY_MS = 1_000;
const KEEP_ALIVE_DELAY_MS = 30_000;

/**
 * Receives signals on a dedicated PostgreSQL connection. It emits `subscribed` after each
 * connection, because signals that were published in between are lost.
 */
@Injectable()
export class SignalListener
  extends EventEmitter<{ signal: [Signal]; subscribed: [] }>
  implements OnModuleInit, OnModuleDestroy
{
  private readonly logger = new Logger(SignalListener.name);
  private client?: pg.Client;
  private reconnectTimer?: NodeJS.Timeout;

  constructor(private readonly config: ServerConfig) {
    super();
  }

  onModuleInit(): Promise<void> {
    return this.subscribe();
  }

  async onModuleDestroy(): Promise<void> {
    clearTimeout(this.reconnectTimer);
    await this.client?.removeAllListeners('end').end();
  }

  private async subscribe(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.config.databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    });
    this.client = client;
    const closeAfterError = (error: Error) => {
      this.logger.warn(`LISTEN connection failed: ${error.message}`);
      void client.end();
    };
    client.on('error', closeAfterError);
    client.once('end', () => {
      this.reconnectTimer = setTimeout(() => void this.subscribe(), RECONNECT_DELAY_MS);
    });
    client.on('notification', ({ payload = '' }) => {
      this.emit('signal', JSON.parse(payload) as Signal);
    });

    await client
      .connect()
      .then(() => client.query(`listen ${SIGNAL_CHANNEL}`))
      .then(() => this.emit('subscribed'), closeAfterError);
  }
}
