import type { ActivityItem } from '@foyer/contracts/activity';
import type { Page, PageQuery } from '@foyer/contracts/common';
import { Injectable } from '@nestjs/common';
import { Database } from '#platform/database/database';
import { createPage } from '#platform/database/pagination';
import { selectActivityPage } from './activity.repository';

@Injectable()
export class ActivityService {
  constructor(private readonly database: Database) {}

  async listActivity(membershipId: string, query: PageQuery): Promise<Page<ActivityItem>> {
    return createPage(await selectActivityPage(this.database, membershipId, query), {
      limit: query.limit,
      getSortKey: (row) => [row.at, row.id],
      toItem: (row) => ({ ...row, at: row.at.toISOString() }),
    });
  }
}
