import { LOCALES } from '@foyer/contracts/locales';
import { isWithinPeriod } from '@foyer/contracts/membership-period';
import type { NoticeReach, UnreadUnit } from '@foyer/contracts/notice-reach';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { InboxService } from '#messaging/notifications/inbox.service';
import { ResidentContactsService } from '#messaging/resident-contacts/resident-contacts.service';
import { Clock } from '#platform/adapters/clock';
import { Database, type Transaction } from '#platform/database/database';
import { createNotFoundError } from '#platform/errors/api-error';
import type { MemberPrincipal } from '#platform/principals/principals';
import * as repository from './notice-receipts.repository';
import { findNotice, type NoticeKey } from './notices.repository';

/** Counts the households that were sent a post, and those that read it. */
@Injectable()
export class NoticeReachService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly inbox: InboxService,
    private readonly residentContacts: ResidentContactsService,
  ) {}

  onModuleInit(): void {
    this.inbox.subjectRead.addHandler((transaction, { member, subjectId }) =>
      this.recordRead(transaction, member, subjectId),
    );
  }

  /** Does nothing unless `noticeId` names a post to the member's household. */
  async recordRead(
    transaction: Transaction,
    member: MemberPrincipal,
    noticeId: string,
  ): Promise<void> {
    const { unitId } = member;
    // Before the move-in, the unit is still another household's.
    if (!unitId || !isWithinPeriod(member, this.clock.getNow())) return;
    if (await repository.tryLockAddressedNotice(transaction, member, noticeId)) {
      await repository.markReceiptRead(transaction, { noticeId, unitId });
    }
  }

  async getReach(key: NoticeKey): Promise<NoticeReach> {
    await this.assertNoticeExists(key);
    return repository.selectReach(this.database, key.id);
  }

  async listUnreadUnits(key: NoticeKey): Promise<UnreadUnit[]> {
    await this.assertNoticeExists(key);
    const units = await repository.selectUnreadUnits(this.database, key.id);
    const filter = { communityId: key.communityId, now: this.clock.getNow() };
    const contacts = await this.residentContacts.listContacts(this.database, filter);
    const unitLocalePairs = new Set(contacts.map(({ unitId, locale }) => `${unitId} ${locale}`));
    return units.map((unit) => ({
      ...unit,
      locales: LOCALES.filter((locale) => unitLocalePairs.has(`${unit.id} ${locale}`)),
    }));
  }

  private async assertNoticeExists(key: NoticeKey): Promise<void> {
    if (!(await findNotice(this.database, key))) throw createNotFoundError('post');
  }
}
