import { Controller, Get } from '@nestjs/common';
import * as z from 'zod';
import { DatabaseHealthService } from '../database/database-health.service';
import { Endpoint } from '../http/endpoint.decorator';
import { createReconnectingError } from '../realtime/handshake';
import { SocketPubSub } from '../realtime/socket-pub-sub';

const healthSchema = z.object({ status: z.literal('ok') });

@Controller('health')
export class HealthController {
  constructor(
    private readonly databaseHealth: DatabaseHealthService,
    private readonly pubSub: SocketPubSub,
  ) {}

  @Get()
  @Endpoint({
    principal: 'public',
    summary: 'Check that this process can record an unlock and reach controllers',
    response: healthSchema,
  })
  async checkHealth(): Promise<z.infer<typeof healthSchema>> {
    if (!this.pubSub.isSubscribed) throw createReconnectingError();
    await this.databaseHealth.assertWritable();
    return { status: 'ok' };
  }
}
