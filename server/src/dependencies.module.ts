import { Module, type DynamicModule } from '@nestjs/common';
import { ServerConfig } from './config/server-config.js';
import { Mailer } from './mail/mailer.js';

/** What an entry point hands to the application. */
export interface ApplicationDependencies {
  config: ServerConfig;
  mailer: Mailer;
}

@Module({})
export class DependenciesModule {
  static register({ config, mailer }: ApplicationDependencies): DynamicModule {
    const providers = [
      { provide: ServerConfig, useValue: config },
      { provide: Mailer, useValue: mailer },
    ];
    return { module: DependenciesModule, global: true, providers, exports: providers };
  }
}
