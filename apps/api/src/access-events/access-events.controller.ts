import {
  type AccessLogEntry,
  type AccessLogQuery,
  accessLogEntrySchema,
  accessLogQuerySchema,
} from '@foyer/contracts/access-events';
import { createPageSchema, type Page } from '@foyer/contracts/common';
import { Controller, Get, Query } from '@nestjs/common';
import { Endpoint } from '../http/endpoint.decorator';
import type { MemberPrincipal } from '../principals/principals';
import { Principal } from '../principals/request.decorators';
import { AccessEventsService } from './access-events.service';

@Controller('communities/:communityId/access-events')
export class AccessEventsController {
  constructor(private readonly accessEvents: AccessEventsService) {}

  @Get()
  @Endpoint({
    principal: 'manager',
    summary: 'List access events, newest first',
    response: createPageSchema(accessLogEntrySchema),
  })
  listAccessLog(
    @Principal() manager: MemberPrincipal,
    @Query({ schema: accessLogQuerySchema }) query: AccessLogQuery,
  ): Promise<Page<AccessLogEntry>> {
    return this.accessEvents.listAccessLog(manager.communityId, query);
  }
}
