import type { Page, PageQuery } from '@foyer/contracts/common';
import type { Locale } from '@foyer/contracts/locales';
import type { Notification } from '@foyer/contracts/notifications';
import { Injectable } from '@nestjs/common';
import { selectMemberLocale } from '#identity/memberships/member-locale';
import { Database } from '#platform/database/database';
import { createPage } from '#platform/database/pagination';
import { TransactionalEvent } from '#platform/database/transactional-event';
import { createNotFoundError } from '#platform/errors/api-error';
import type { MemberPrincipal } from '#platform/principals/principals';
import { UserSockets } from '#platform/realtime/user-sockets';
import * as repository from './inbox.repository';
import { toNotification } from './to-notification';

@Injectable()
export class InboxService {
  /** Published when a member opens a subject or its notification, and not for "Mark all read". */
  readonly subjectRead = new TransactionalEvent<{ member: MemberPrincipal; subjectId: string }>();

  constructor(
    private readonly database: Database,
    private readonly userSockets: UserSockets,
  ) {}

  async listNotifications(
    member: MemberPrincipal,
    query: PageQuery,
    requestLocale?: Locale,
  ): Promise<Page<Notification>> {
    const locale = requestLocale ?? (await selectMemberLocale(this.database, member.membershipId));
    return createPage(await repository.selectInboxPage(this.database, member.membershipId, query), {
      limit: query.limit,
      getSortKey: (row) => [row.createdAt, row.id],
      toItem: (row) => toNotification(row, member.communityId, locale),
    });
  }

  async markNotificationRead(member: MemberPrincipal, notificationId: string): Promise<void> {
    const subjectId = await repository.markNotificationRead(
      this.database,
      member.membershipId,
      notificationId,
    );
    if (!subjectId) throw createNotFoundError('notification');
    await this.publishSubjectRead(member, subjectId);
    this.emitInboxUpdate(member);
  }

  async markInboxRead(member: MemberPrincipal, subjectId?: string): Promise<void> {
    await repository.markInboxRead(this.database, member.membershipId, subjectId);
    if (subjectId) await this.publishSubjectRead(member, subjectId);
    this.emitInboxUpdate(member);
  }

  private publishSubjectRead(member: MemberPrincipal, subjectId: string): Promise<void> {
    return this.database.runTransaction((transaction) =>
      this.subjectRead.runHandlers(transaction, { member, subjectId }),
    );
  }

  private emitInboxUpdate({ userId, communityId }: MemberPrincipal): void {
    this.userSockets.emitToUsers([userId], 'notifications:update', { communityId });
  }
}
