import type {
  AccessLogEntry,
  AccessLogFilter,
  AccessLogOptions,
  AccessLogQuery,
} from '@foyer/contracts/access-events';
import type { Page } from '@foyer/contracts/common';
import { Injectable } from '@nestjs/common';
import { type AuditActor, AuditService } from '#identity/audit-events/audit.service';
import { CommunitiesService } from '#identity/communities/communities.service';
import { Clock } from '#platform/adapters/clock';
import { type CsvExport, formatCsvFileName, generateCsvChunks } from '#platform/csv/csv-export';
import { Database } from '#platform/database/database';
import { createPage } from '#platform/database/pagination';
import * as repository from './access-log.repository';
import { CSV_COLUMN_NAMES, toCsvRow } from './access-log-csv';

@Injectable()
export class AccessLogService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly communities: CommunitiesService,
    private readonly audit: AuditService,
  ) {}

  async listEntries(communityId: string, query: AccessLogQuery): Promise<Page<AccessLogEntry>> {
    return createPage(await repository.selectLogPage(this.database, communityId, query), {
      limit: query.limit,
      getSortKey: (row) => [row.at, row.id],
      toItem: (row) => ({ ...row, at: row.at.toISOString() }),
    });
  }

  getFilterOptions(communityId: string): Promise<AccessLogOptions> {
    return repository.selectFilterOptions(this.database, communityId);
  }

  async createExport(actor: AuditActor, filter: AccessLogFilter): Promise<CsvExport> {
    const { timezone } = await this.communities.getCommunity(actor.communityId);
    await this.audit.recordExport(actor, {
      action: 'access_log.exported',
      subject: { name: 'Access log' },
      after: filter,
    });
    return {
      fileName: formatCsvFileName('access-log', this.clock.getNow(), timezone),
      chunks: generateCsvChunks(
        CSV_COLUMN_NAMES,
        (query) => this.listEntries(actor.communityId, { ...filter, ...query }),
        (entry) => toCsvRow(entry, timezone),
      ),
    };
  }
}
