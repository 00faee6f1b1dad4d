import {
  type AccessLogEntry,
  type AccessLogFilter,
  type AccessLogOptions,
  type AccessLogQuery,
  accessLogEntrySchema,
  accessLogFilterSchema,
  accessLogOptionsSchema,
  accessLogQuerySchema,
} from '@foyer/contracts/access-events';
import { type CountedPage, createCountedPageSchema } from '@foyer/contracts/common';
import { Controller, Get, HttpStatus, Query, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { sendCsvExport } from '#platform/csv/csv-export';
import { Endpoint } from '#platform/http/endpoint.decorator';
import type { CommunityPrincipal, MemberPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { AccessLogService } from './access-log.service';

@Controller('communities/:communityId/access-events')
export class AccessLogController {
  constructor(private readonly accessLog: AccessLogService) {}

  @Get()
  @Endpoint({
    permission: 'access_log.read',
    allowsApiKey: true,
    summary: 'List access events, newest first',
    response: createCountedPageSchema(accessLogEntrySchema),
  })
  listAccessLog(
    @Principal() { communityId }: CommunityPrincipal,
    @Query({ schema: accessLogQuerySchema }) query: AccessLogQuery,
  ): Promise<CountedPage<AccessLogEntry>> {
    return this.accessLog.listEntries(communityId, query);
  }

  @Get('filter-options')
  @Endpoint({
    permission: 'access_log.read',
    summary: 'List the units and the doors, retired ones included, that events can be filtered by',
    response: accessLogOptionsSchema,
  })
  getFilterOptions(@Principal() manager: MemberPrincipal): Promise<AccessLogOptions> {
    return this.accessLog.getFilterOptions(manager.communityId);
  }

  @Get('export')
  @Endpoint({
    permission: 'access_log.read',
    summary: 'Download every matching access event as CSV, newest first',
    status: HttpStatus.OK,
  })
  async exportAccessLog(
    @Principal() manager: MemberPrincipal,
    @Query({ schema: accessLogFilterSchema }) filter: AccessLogFilter,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    await sendCsvExport(reply, await this.accessLog.createExport(manager, filter));
  }
}
