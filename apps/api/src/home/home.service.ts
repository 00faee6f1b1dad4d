import type { HomeSummary } from '@foyer/contracts/home';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { toNotice } from '../notices/notices.service';
import type { MemberPrincipal } from '../principals/principals';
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
