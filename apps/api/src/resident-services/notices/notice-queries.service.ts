import type { CountedPage, Page } from '@foyer/contracts/common';
import type { ManagedNoticeQuery, Notice } from '@foyer/contracts/notices';
import { Injectable } from '@nestjs/common';
import { PicturesService } from '#photos/pictures.service';
import { Clock } from '#platform/adapters/clock';
import { Database } from '#platform/database/database';
import { addTotalCount, createPage } from '#platform/database/pagination';
import { createNotFoundError } from '#platform/errors/api-error';
import type { MemberPrincipal } from '#platform/principals/principals';
import type { SelectedNotice } from './notice-selection';
import * as repository from './notices.repository';

/** Reads the posts that a member may see. */
@Injectable()
export class NoticeQueriesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly pictures: PicturesService,
  ) {}

  async listNotices(member: MemberPrincipal, query: ManagedNoticeQuery): Promise<Page<Notice>> {
    const filter = { ...query, member, now: this.clock.getNow() };
    return createPage(await repository.selectNoticePage(this.database, filter, query), {
      limit: query.limit,
      getSortKey: repository.getNoticeOrder(query).getSortKey,
      toItem: (row) => this.toNotice(row),
    });
  }

  async searchNotices(
    manager: MemberPrincipal,
    query: ManagedNoticeQuery,
  ): Promise<CountedPage<Notice>> {
    const filter = { ...query, member: manager, now: this.clock.getNow() };
    const page = await this.listNotices(manager, query);
    return addTotalCount(page, query, () => repository.countNotices(this.database, filter));
  }

  async findLatestNotice(member: MemberPrincipal): Promise<Notice | undefined> {
    const { items } = await this.listNotices(member, { section: 'all', limit: 1 });
    return items[0];
  }

  async getNotice(member: MemberPrincipal, noticeId: string): Promise<Notice> {
    const row = await repository.findVisibleNotice(this.database, member, noticeId);
    if (!row) throw createNotFoundError('post');
    return this.toNotice(row);
  }

  toNotice(row: SelectedNotice): Notice {
    const { id, communityId, kind, title, body, location, buildings, isUrgent, pushSent } = row;
    return {
      id,
      communityId,
      kind,
      title,
      body,
      startsAt: row.startsAt?.toISOString() ?? null,
      endsAt: row.endsAt?.toISOString() ?? null,
      location,
      pictureId: row.pictureId,
      picture: this.pictures.signPicture(row.pictureId),
      isCommunityWide: row.buildingIds.length === 0,
      buildings,
      isUrgent,
      pushSent,
      createdAt: row.createdAt.toISOString(),
      editedAt: row.editedAt?.toISOString() ?? null,
      cancelledAt: row.cancelledAt?.toISOString() ?? null,
    };
  }
}
