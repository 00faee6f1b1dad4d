import { Readable } from 'node:stream';
import type {
  AccessLogEntry,
  AccessLogFilter,
  AccessLogOptions,
  AccessLogQuery,
} from '@foyer/contracts/access-events';
import type { CountedPage } from '@foyer/contracts/common';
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
/** PostgreSQL takes longer to read a page than the API takes to format it. */
const EXPORT_READ_OPTIONS = { concurrency: 3, highWaterMark: 0 };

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
      getSortKey: ({ at, id }) => [new Date(at), id],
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
      chunks: generateCsvChunks(CSV_COLUMN_NAMES, this.loadExportPages(scope), (row) =>
        toCsvRow(row, timezone),
      ),
    };
  }

  /** One query per page, so that a slow download holds no connection and only a few pages. */
  private loadExportPages(
    scope: repository.LogScope,
  ): AsyncIterable<Iterable<repository.ExportRow>> {
    return Readable.from(this.splitByTime(scope)).map(
      (pageScope: repository.LogScope) => repository.selectExportRows(this.database, pageScope),
      EXPORT_READ_OPTIONS,
    );
  }

  /** Yields adjacent time ranges of about EXPORT_PAGE_SIZE events each, newest first. */
  private async *splitByTime(scope: repository.LogScope): AsyncGenerator<repository.LogScope> {
    let remainingScope = scope;
    while (true) {
      const time = await repository.findEventTime(this.database, remainingScope, EXPORT_PAGE_SIZE);
      if (!time) break;
      yield { ...remainingScope, from: time.toISOString() };
      remainingScope = { ...scope, to: time.toISOString() };
    }
    yield remainingScope;
  }

  private async resolveScope(
    communityId: string,
    { search, ...filter }: AccessLogFilter,
  ): Promise<repository.LogScope> {
    const searchCondition = await resolvePersonSearch(this.database, communityId, search);
    return { ...filter, communityId, searchCondition };
  }
}
