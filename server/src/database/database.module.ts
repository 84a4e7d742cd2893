import { Global, Module, type OnApplicationShutdown } from '@nestjs/common';
import { ServerConfig } from '../config/server-config.js';
import { connectDatabase, DATABASE, InjectDatabase, type Database } from './database.js';

@Global()
@Module({
  providers: [
    {
      provide: DATABASE,
      inject: [ServerConfig],
      useFactory: (config: ServerConfig) => connectDatabase(config.databaseUrl),
    },
  ],
  exports: [DATABASE],
})
export class DatabaseModule implements OnApplicationShutdown {
  constructor(@InjectDatabase() private readonly database: Database) {}

  async onApplicationShutdown(): Promise<void> {
    await this.database.$client.end();
  }
}
