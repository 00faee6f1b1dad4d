import type {
  AccessLogEntry,
  AccessLogFilter,
  AccessLogOptions,
  AccessLogQuery,
} from '@foyer/contracts/access-events';
import type { Page } from '@foyer/contracts/common';
import { toWallClock } from '@foyer/contracts/wall-clock';
import { Injectable } from '@nestjs/common';
import { format } from 'date-fns/format';
import { CommunitiesService } from '#identity/communities/communities.service';
import { Clock } from '#platform/adapters/clock';
import { Database } from '#platform/database/database';
import { createPage } from '#platform/database/pagination';
import * as repository from './access-log.repository';
import { CSV_HEADER, formatCsvRows } from './access-log-csv';

/** Formatting a batch blocks the event loop, so a larger one would delay unlocks. */
const EXPORT_BATCH_SIZE = 500;

interface AccessLogExport {
  fileName: string;
  chunks: AsyncIterable<string>;
}

@Injectable()
export class AccessLogService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly communities: CommunitiesService,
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

  async createExport(communityId: string, filter: AccessLogFilter): Promise<AccessLogExport> {
    const { timezone } = await this.communities.getCommunity(communityId);
    const date = format(toWallClock(this.clock.getNow(), timezone), 'yyyy-MM-dd');
    return {
      fileName: `access-log-${date}.csv`,
      chunks: this.generateCsvChunks(communityId, filter, timezone),
    };
  }

  /** One query per batch, so that a slow download holds no connection and only one batch. */
  private async *generateCsvChunks(
    communityId: string,
    filter: AccessLogFilter,
    timeZone: string,
  ): AsyncGenerator<string> {
    yield CSV_HEADER;
    let cursor: string | undefined;
    do {
      const page = await this.listEntries(communityId, {
        ...filter,
        cursor,
        limit: EXPORT_BATCH_SIZE,
      });
      if (page.items.length > 0) yield formatCsvRows(page.items, timeZone);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
  }
}
