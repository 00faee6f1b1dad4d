import type {
  AccessLogEntry,
  AccessLogFilter,
  AccessLogOptions,
  AccessLogQuery,
} from '@foyer/contracts/access-events';
import type { CountedPage, Page } from '@foyer/contracts/common';
import { Injectable } from '@nestjs/common';
import { type AuditActor, AuditService } from '#identity/audit-events/audit.service';
import { CommunitiesService } from '#identity/communities/communities.service';
import { Clock } from '#platform/adapters/clock';
import { type CsvExport, formatCsvFileName, generateCsvChunks } from '#platform/csv/csv-export';
import { Database } from '#platform/database/database';
import { createPage } from '#platform/database/pagination';
import * as repository from './access-log.repository';
import { CSV_COLUMN_NAMES, toCsvRow } from './access-log-csv';
import { resolvePersonSearch } from './person-search.repository';

/** Each query hashes the community's names anew. Larger pages reach V8's old space and grow the heap. */
const EXPORT_PAGE_SIZE = 2500;

function getSortKey({ at, id }: repository.ExportRow): [Date, string] {
  return [new Date(at), id];
}

@Injectable()
export class AccessLogService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly communities: CommunitiesService,
    private readonly audit: AuditService,
  ) {}

  async listEntries(
    communityId: string,
    query: AccessLogQuery,
  ): Promise<CountedPage<AccessLogEntry>> {
    const scope = await this.resolveScope(communityId, query);
    const page = createPage(await repository.selectEntryPage(this.database, scope, query), {
      limit: query.limit,
      getSortKey,
      toItem: (row) => ({ ...row, at: new Date(row.at).toISOString() }),
    });
    const isOnlyPage = !query.cursor && !page.nextCursor;
    const totalCount = isOnlyPage
      ? page.items.length
      : await repository.countEntries(this.database, scope);
    return { ...page, totalCount };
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
    const scope = await this.resolveScope(actor.communityId, filter);
    return {
      fileName: formatCsvFileName('access-log', this.clock.getNow(), timezone),
      chunks: generateCsvChunks(
        CSV_COLUMN_NAMES,
        ({ cursor }) => this.loadExportPage(scope, cursor),
        (row) => toCsvRow(row, timezone),
      ),
    };
  }

  private async loadExportPage(
    scope: repository.LogScope,
    cursor: string | undefined,
  ): Promise<Page<repository.ExportRow>> {
    const limit = EXPORT_PAGE_SIZE;
    const rows = await repository.selectExportPage(this.database, scope, { cursor, limit });
    return createPage(rows, { limit, getSortKey, toItem: (row) => row });
  }

  private async resolveScope(
    communityId: string,
    { search, ...filter }: AccessLogFilter,
  ): Promise<repository.LogScope> {
    const searchCondition = await resolvePersonSearch(this.database, communityId, search);
    return { ...filter, communityId, searchCondition };
  }
}
