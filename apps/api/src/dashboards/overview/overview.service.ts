import type { Overview } from '@foyer/contracts/overview';
import { Injectable } from '@nestjs/common';
import { CommunitiesService } from '#identity/communities/communities.service';
import { Clock } from '#platform/adapters/clock';
import { Database } from '#platform/database/database';
import { selectDailyEntries, selectOverviewTotals } from './overview.repository';
import { getRecentDays } from './recent-days';

@Injectable()
export class OverviewService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly communities: CommunitiesService,
  ) {}

  async getOverview(communityId: string): Promise<Overview> {
    const { timezone } = await this.communities.getCommunity(communityId);
    const days = getRecentDays(this.clock.getNow(), timezone);
    const totals = await selectOverviewTotals(this.database, communityId);
    return { ...totals, dailyEntries: await selectDailyEntries(this.database, communityId, days) };
  }
}
