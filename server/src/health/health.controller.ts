import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { Access } from '../auth/access.decorator.js';
import { InjectDatabase, type Database } from '../database/database.js';
import { ApiError } from '../http/api-error.js';

const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });

@Controller('health')
export class HealthController {
  constructor(@InjectDatabase() private readonly database: Database) {}

  @Get()
  @Access('public')
  @ApiOkResponse({ standardSchema: healthSchema })
  async getHealth(): Promise<z.output<typeof healthSchema>> {
    try {
      await this.database.execute(sql`select 1`);
    } catch {
      throw new ApiError({
        statusCode: 503,
        code: 'DATABASE_UNAVAILABLE',
        message: 'Cuebook is unavailable right now.',
        details: 'PostgreSQL at DATABASE_URL did not answer',
      });
    }
    return { status: 'ok' };
  }
}
