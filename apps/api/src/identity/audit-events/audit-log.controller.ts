import {
  type AuditEvent,
  type AuditLogFilter,
  type AuditLogOptions,
  type AuditLogQuery,
  auditEventSchema,
  auditLogFilterSchema,
  auditLogOptionsSchema,
  auditLogQuerySchema,
} from '@foyer/contracts/audit-events';
import { type CountedPage, createCountedPageSchema } from '@foyer/contracts/common';
import { Controller, Get, HttpStatus, Query, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { sendCsvExport } from '#platform/csv/csv-export';
import { Endpoint } from '#platform/http/endpoint.decorator';
import type { MemberPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { AuditLogService } from './audit-log.service';

@Controller('communities/:communityId/audit-events')
export class AuditLogController {
  constructor(private readonly auditLog: AuditLogService) {}

  @Get()
  @Endpoint({
    permission: 'audit_log.read',
    summary: 'List the changes and exports of staff and API keys, newest first',
    response: createCountedPageSchema(auditEventSchema),
  })
  listEvents(
    @Principal() manager: MemberPrincipal,
    @Query({ schema: auditLogQuerySchema }) query: AuditLogQuery,
  ): Promise<CountedPage<AuditEvent>> {
    return this.auditLog.listEvents(manager.communityId, query);
  }

  @Get('filter-options')
  @Endpoint({
    permission: 'audit_log.read',
    summary: 'List the actors and actions that occur in the audit log',
    response: auditLogOptionsSchema,
  })
  getFilterOptions(@Principal() manager: MemberPrincipal): Promise<AuditLogOptions> {
    return this.auditLog.getFilterOptions(manager.communityId);
  }

  @Get('export')
  @Endpoint({
    permission: 'audit_log.read',
    summary: 'Download every matching audit event as CSV, newest first',
    status: HttpStatus.OK,
  })
  async exportEvents(
    @Principal() manager: MemberPrincipal,
    @Query({ schema: auditLogFilterSchema }) filter: AuditLogFilter,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    await sendCsvExport(reply, await this.auditLog.createExport(manager, filter));
  }
}
