import { Controller, Get } from '@nestjs/common';
import * as z from 'zod';
import { Database } from '../database/database';
import { Endpoint } from '../http/endpoint.decorator';

const healthSchema = z.object({ status: z.literal('ok') });

@Controller('health')
export class HealthController {
  constructor(private readonly database: Database) {}

  @Get()
  @Endpoint({
    principal: 'public',
    summary: 'Check that PostgreSQL answers',
    response: healthSchema,
  })
  async checkHealth(): Promise<z.infer<typeof healthSchema>> {
    await this.database.pool.query('select 1');
    return { status: 'ok' };
  }
}
