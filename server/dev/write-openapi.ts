import { writeFile } from 'node:fs/promises';
import { NestFactory } from '@nestjs/core';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { AppModule } from '../src/app.module.js';
import { resolvePackagePath } from '../src/config/package-path.js';
import { errorBodySchema } from '../src/http/api-error.js';
import { BundledPlaceSearch } from '../src/places/bundled-place-search.js';
import { consoleMailer } from './console-mailer.js';
import { createDevelopmentConfig } from './development-config.js';

// Preview mode builds the module graph without instantiating providers, so it needs no database.
const config = createDevelopmentConfig('postgres://unused');
const rootModule = AppModule.register({
  config,
  mailer: consoleMailer,
  placeSearch: new BundledPlaceSearch(),
});
const application = await NestFactory.create(rootModule, { preview: true, logger: ['error'] });

const documentConfig = new DocumentBuilder()
  .setTitle('Cuebook API')
  .setVersion('1.1.0')
  .addBearerAuth()
  .addSecurityRequirements('bearer')
  .addGlobalResponse({ status: 'default', description: 'Refusal', standardSchema: errorBodySchema })
  .build();
const document = SwaggerModule.createDocument(application, documentConfig, {
  operationIdFactory: (_controllerName, methodName) => methodName,
});

await writeFile(resolvePackagePath('openapi.json'), `${JSON.stringify(document, null, 2)}\n`);
