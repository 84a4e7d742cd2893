import { Module, StandardSchemaValidationPipe } from '@nestjs/common';
import { APP_FILTER, APP_PIPE } from '@nestjs/core';
import type { Request, Response } from 'express';
import { LoggerModule } from 'nestjs-pino';
import { ServerConfig } from '../config/server-config.js';
import { ErrorFilter } from './error.filter.js';
import { createValidationError } from './validation.js';

/** URLs and headers contain tokens, so the request log holds only the route's pattern. */
function formatRequestLog(request: Request, response: Response): string {
  const routePattern: string = request.route?.path ?? '(no route)';
  return `${request.method} ${routePattern} ${response.statusCode}`;
}

/** Request logging, input validation and the error format. */
@Module({
  imports: [
    LoggerModule.forRootAsync({
      inject: [ServerConfig],
      useFactory: (config: ServerConfig) => ({
        pinoHttp: {
          level: config.logLevel,
          serializers: { req: () => undefined, res: () => undefined },
          customSuccessMessage: (request, response) =>
            formatRequestLog(request as Request, response as Response),
          customErrorMessage: (request, response) =>
            formatRequestLog(request as Request, response as Response),
        },
      }),
    }),
  ],
  providers: [
    { provide: APP_FILTER, useClass: ErrorFilter },
    {
      provide: APP_PIPE,
      useValue: new StandardSchemaValidationPipe({ exceptionFactory: createValidationError }),
    },
  ],
})
export class HttpModule {}
