import { Module } from '@nestjs/common';
import { minutes, ThrottlerModule } from '@nestjs/throttler';
import { DATABASE, type Database } from '../database/database.js';
import { PostgresThrottlerStorage } from './postgres-throttler-storage.js';

const MAX_REQUESTS_PER_MINUTE = 30;

@Module({
  imports: [
    ThrottlerModule.forRootAsync({
      imports: [],
      inject: [DATABASE],
      useFactory: (database: Database) => ({
        throttlers: [{ ttl: minutes(1), limit: MAX_REQUESTS_PER_MINUTE }],
        storage: new PostgresThrottlerStorage(database),
      }),
    }),
  ],
})
export class RateLimitsModule {}
