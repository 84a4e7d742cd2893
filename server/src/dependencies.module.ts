import { Module, type DynamicModule } from '@nestjs/common';
import { ServerConfig } from './config/server-config.js';
import { Mailer } from './mail/mailer.js';
import { PlaceSearch } from './places/place-search.js';

/** What an entry point hands to the application. */
export interface ApplicationDependencies {
  config: ServerConfig;
  mailer: Mailer;
  placeSearch: PlaceSearch;
}

@Module({})
export class DependenciesModule {
  static register({ config, mailer, placeSearch }: ApplicationDependencies): DynamicModule {
    const providers = [
      { provide: ServerConfig, useValue: config },
      { provide: Mailer, useValue: mailer },
      { provide: PlaceSearch, useValue: placeSearch },
    ];
    return { module: DependenciesModule, global: true, providers, exports: providers };
  }
}
