import type {
  AuditEvent,
  AuditLogFilter,
  AuditLogOptions,
  AuditLogQuery,
} from '@foyer/contracts/audit-events';
import type { CountedPage, Page } from '@foyer/contracts/common';
import { Injectable } from '@nestjs/common';
import { Clock } from '#platform/adapters/clock';
import {
  type CsvExport,
  formatCsvFileName,
  generateCsvChunks,
  generatePages,
} from '#platform/csv/csv-export';
import { Database } from '#platform/database/database';
import { createPage } from '#platform/database/pagination';
import { selectCommunity } from '../communities/communities.repository';
import { type AuditActor, AuditService } from './audit.service';
import * as repository from './audit-log.repository';
import { CSV_COLUMN_NAMES, toCsvRow } from './audit-log-csv';

@Injectable()
export class AuditLogService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly audit: AuditService,
  ) {}

  async listEvents(communityId: string, query: AuditLogQuery): Promise<CountedPage<AuditEvent>> {
    const page = await this.loadPage(communityId, query);
    return { ...page, totalCount: await repository.countEvents(this.database, communityId, query) };
  }

  async getFilterOptions(communityId: string): Promise<AuditLogOptions> {
    const actors = await repository.selectActors(this.database, communityId);
    return {
      actors: actors.toSorted((first, second) => first.actorName.localeCompare(second.actorName)),
      actions: await repository.selectActions(this.database, communityId),
    };
  }

  async createExport(actor: AuditActor, filter: AuditLogFilter): Promise<CsvExport> {
    const { timezone } = await selectCommunity(this.database, actor.communityId);
    await this.audit.recordExport(actor, {
      action: 'audit_log.exported',
      subject: { name: 'Audit log' },
      after: filter,
    });
    return {
      fileName: formatCsvFileName('audit-log', this.clock.getNow(), timezone),
      chunks: generateCsvChunks(
        CSV_COLUMN_NAMES,
        generatePages((query) => this.loadPage(actor.communityId, { ...filter, ...query })),
        (event) => toCsvRow(event, timezone),
      ),
    };
  }

  private async loadPage(communityId: string, query: AuditLogQuery): Promise<Page<AuditEvent>> {
    return createPage(await repository.selectEventPage(this.database, communityId, query), {
      limit: query.limit,
      getSortKey: (row) => [row.at, row.sequenceNumber],
      toItem: (row) => ({ ...row, at: row.at.toISOString() }),
    });
  }
}
