import { Module, type DynamicModule } from '@nestjs/common';
import { ServerConfig } from './config/server-config.js';
import { Mailer } from './mail/mailer.js';
import { PushGateway } from './notifications/push-gateway.js';
import { WebSocketPushGateway } from './notifications/web-socket-push-gateway.js';
import { PlaceSearch } from './places/place-search.js';

/** What an entry point hands to the application. */
export interface ApplicationDependencies {
  config: ServerConfig;
  mailer: Mailer;
  placeSearch: PlaceSearch;
  /** Defaults to the server's own WebSocket. */
  pushGateway?: PushGateway;
}

@Module({})
export class DependenciesModule {
  static register({
    config,
    mailer,
    placeSearch,
    pushGateway,
  }: ApplicationDependencies): DynamicModule {
    const providers = [
      { provide: ServerConfig, useValue: config },
      { provide: Mailer, useValue: mailer },
      { provide: PlaceSearch, useValue: placeSearch },
      pushGateway
        ? { provide: PushGateway, useValue: pushGateway }
        : { provide: PushGateway, useClass: WebSocketPushGateway },
    ];
    return { module: DependenciesModule, global: true, providers, exports: providers };
  }
}
