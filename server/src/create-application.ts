import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { WsAdapter } from '@nestjs/platform-ws';
import compression from 'compression';
import helmet from 'helmet';
import { Logger } from 'nestjs-pino';
import { AppModule } from './app.module.js';
import type { ApplicationDependencies } from './dependencies.module.js';
import { servePageAssets } from './pages/serve-page-assets.js';

const MAX_JSON_BODY_BYTES = 5_000_000;
// Node's default of 5 minutes per request would end a slow upload that is still moving.
const REQUEST_TIMEOUT_MS = 3 * 60 * 60 * 1000;
const IDLE_SOCKET_TIMEOUT_MS = 2 * 60 * 1000;
/** Holds a compressed pull page. Each chunk costs one round trip to the thread pool. */
const COMPRESSION_CHUNK_BYTES = 256 * 1024;

export async function createApplication(
  dependencies: ApplicationDependencies,
): Promise<NestExpressApplication> {
  const application = await NestFactory.create<NestExpressApplication>(
    AppModule.register(dependencies),
    { bufferLogs: true },
  );
  application.useLogger(application.get(Logger));
  application.set('trust proxy', dependencies.config.trustedProxyCount);
  application.useWebSocketAdapter(new WsAdapter(application));
  // API replies are never revalidated, so hashing each one for an ETag is wasted time.
  application.set('etag', false);
  application.use(helmet());
  application.use(compression({ level: 1, chunkSize: COMPRESSION_CHUNK_BYTES }));
  application.useBodyParser('json', { limit: MAX_JSON_BODY_BYTES });
  servePageAssets(application);
  application.getHttpServer().requestTimeout = REQUEST_TIMEOUT_MS;
  application.getHttpServer().timeout = IDLE_SOCKET_TIMEOUT_MS;
  return application;
}
