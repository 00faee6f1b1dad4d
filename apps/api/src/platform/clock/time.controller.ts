import { instantSchema } from '@foyer/contracts/common';
import { Controller, Get } from '@nestjs/common';
import * as z from 'zod';
import { Clock } from '../adapters/clock';
import { Endpoint } from '../http/endpoint.decorator';

const serverTimeSchema = z.object({ serverTime: instantSchema });

@Controller('time')
export class TimeController {
  constructor(private readonly clock: Clock) {}

  @Get()
  @Endpoint({
    principal: 'public',
    summary: 'Read the server’s clock, on which an unlock request’s expiresAt is measured',
    response: serverTimeSchema,
  })
  getServerTime(): z.infer<typeof serverTimeSchema> {
    return { serverTime: this.clock.getNow().toISOString() };
  }
}
