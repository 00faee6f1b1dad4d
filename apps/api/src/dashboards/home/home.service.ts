import type { HomeSummary } from '@foyer/contracts/home';
import { hasPermission } from '@foyer/contracts/permissions';
import { Injectable } from '@nestjs/common';
import { Database } from '#platform/database/database';
import type { MemberPrincipal } from '#platform/principals/principals';
import { toNotice } from '#resident-services/notices/notices.service';
import { countUnreadNotifications, findLatestNotice } from './home.repository';

@Injectable()
export class HomeService {
  constructor(private readonly database: Database) {}

  async getHomeSummary(member: MemberPrincipal): Promise<HomeSummary> {
    const { communityId, membershipId } = member;
    const notice =
      hasPermission(member, 'posts.read') && (await findLatestNotice(this.database, communityId));
    const unreadNotificationCount = await countUnreadNotifications(this.database, membershipId);
    return { latestNotice: notice ? toNotice(notice) : null, unreadNotificationCount };
  }
}
