import type { HomeSummary } from '@foyer/contracts/home';
import { hasPermission } from '@foyer/contracts/permissions';
import { Injectable } from '@nestjs/common';
import { Database } from '#platform/database/database';
import type { MemberPrincipal } from '#platform/principals/principals';
import { NoticeQueriesService } from '#resident-services/notices/notice-queries.service';
import { countUnreadNotifications } from './home.repository';

@Injectable()
export class HomeService {
  constructor(
    private readonly database: Database,
    private readonly notices: NoticeQueriesService,
  ) {}

  async getHomeSummary(member: MemberPrincipal): Promise<HomeSummary> {
    const notice = hasPermission(member, 'posts.read')
      ? await this.notices.findLatestNotice(member)
      : undefined;
    const unreadNotificationCount = await countUnreadNotifications(
      this.database,
      member.membershipId,
    );
    return { latestNotice: notice ?? null, unreadNotificationCount };
  }
}
