import type { HomeSummary } from '@foyer/contracts/home';
import { Injectable } from '@nestjs/common';
import { Database } from '#platform/database/database';
import type { MemberPrincipal } from '#platform/principals/principals';
import { toNotice } from '#resident-services/notices/notices.service';
import { selectHomeSummary } from './home.repository';

@Injectable()
export class HomeService {
  constructor(private readonly database: Database) {}

  async getHomeSummary(member: MemberPrincipal): Promise<HomeSummary> {
    const { latestNotice, unreadNotificationCount } = await selectHomeSummary(
      this.database,
      member,
    );
    return { latestNotice: latestNotice && toNotice(latestNotice), unreadNotificationCount };
  }
}
