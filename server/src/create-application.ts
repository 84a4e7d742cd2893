import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import helmet from 'helmet';
import { Logger } from 'nestjs-pino';
import { AppModule } from './app.module.js';
import type { ApplicationDependencies } from './dependencies.module.js';
import { servePageAssets } from './pages/serve-page-assets.js';

const MAX_JSON_BODY_BYTES = 5_000_000;

export async function createApplication(
  dependencies: ApplicationDependencies,
): Promise<NestExpressApplication> {
  const application = await NestFactory.create<NestExpressApplication>(
    AppModule.register(dependencies),
    { bufferLogs: true },
  );
  application.useLogger(application.get(Logger));
  application.set('trust proxy', dependencies.config.trustedProxyCount);
  application.use(helmet());
  application.use(compression({ level: 1 }));
  application.useBodyParser('json', { limit: MAX_JSON_BODY_BYTES });
  servePageAssets(application);
  return application;
}
