import type { CountedPage } from '@foyer/contracts/common';
import { SOURCE_LOCALE } from '@foyer/contracts/locales';
import type { CommunityRedemption, Redemption, RedemptionQuery } from '@foyer/contracts/rewards';
import { Injectable } from '@nestjs/common';
import { AuditService } from '#identity/audit-events/audit.service';
import { tryLockMembership } from '#identity/locks';
import { NotificationsService } from '#messaging/notifications/notifications.service';
import { Clock } from '#platform/adapters/clock';
import { Database, type Transaction } from '#platform/database/database';
import { addTotalCount, createPage } from '#platform/database/pagination';
import { createConflictError, createNotFoundError } from '#platform/errors/api-error';
import { getI18n } from '#platform/languages/catalogs';
import type { MemberPrincipal } from '#platform/principals/principals';
import { UserSockets } from '#platform/realtime/user-sockets';
import { describeRefund } from '../points/entry-descriptions';
import { PointsService } from '../points/points.service';
import * as repository from './redemptions.repository';
import { toRedemption } from './redemptions.service';
import { incrementStock } from './rewards.repository';
import type { RedemptionRow } from './rewards.tables';

async function createNotPendingError(
  transaction: Transaction,
  key: repository.RedemptionKey,
): Promise<Error> {
  const redemption = await repository.findRedemption(transaction, key);
  if (!redemption) return createNotFoundError('claim');
  return redemption.voidedAt
    ? createConflictError('already_voided', 'This claim was voided')
    : createConflictError('already_handed_over', 'This reward was already handed over');
}

/** The staff's side of redemptions, which screens call claims. */
@Injectable()
export class ClaimsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly userSockets: UserSockets,
    private readonly notifications: NotificationsService,
    private readonly points: PointsService,
    private readonly audit: AuditService,
  ) {}

  async listCommunityRedemptions(
    communityId: string,
    query: RedemptionQuery,
  ): Promise<CountedPage<CommunityRedemption>> {
    const rows = await repository.selectCommunityPage(this.database, communityId, query);
    const page = createPage(rows, {
      limit: query.limit,
      getSortKey: repository.REDEMPTION_ORDERS[query.sort].getSortKey,
      toItem: (row) => ({ ...row, ...toRedemption(row) }),
    });
    return addTotalCount(page, query, () =>
      repository.countCommunityRedemptions(this.database, communityId, query),
    );
  }

  async markHandedOver(
    { communityId, userId }: MemberPrincipal,
    redemptionId: string,
  ): Promise<Redemption> {
    const key = { communityId, redemptionId };
    const handOver = { managerUserId: userId, now: this.clock.getNow() };
    const row = await this.database.runTransaction(async (transaction) => {
      const redemption = await repository.markHandedOver(transaction, key, handOver);
      if (!redemption) throw await createNotPendingError(transaction, key);
      await this.audit.recordEvent(
        transaction,
        { communityId, userId },
        {
          action: 'reward.handed_over',
          subject: { membershipId: redemption.membershipId },
          after: { reward: redemption.rewardTitle },
        },
      );
      return redemption;
    });
    this.userSockets.emitToUsers([row.userId], 'perks:update', { communityId });
    return toRedemption(row);
  }

  /** Returns the reward to stock. A former resident has no balance left to refund. */
  voidRedemption(manager: MemberPrincipal, redemptionId: string): Promise<Redemption> {
    const { communityId } = manager;
    const key = { communityId, redemptionId };
    return this.database.runTransaction(async (transaction) => {
      const previousRow = await repository.findRedemption(transaction, key);
      if (!previousRow) throw createNotFoundError('claim');
      const owner = await tryLockMembership(transaction, previousRow.membershipId);
      const row = await repository.markVoided(transaction, key, this.clock.getNow());
      if (!row) throw await createNotPendingError(transaction, key);

      await incrementStock(transaction, row.rewardId);
      if (owner) await this.refundPoints(transaction, manager, owner.userId, row);
      await this.audit.recordEvent(transaction, manager, {
        action: 'claim.voided',
        subject: { membershipId: row.membershipId },
        after: { reward: row.rewardTitle, refundedPoints: owner ? row.pointsCost : 0 },
      });
      transaction.onCommit(() =>
        this.userSockets.emitToCommunity(communityId, 'perks:update', { communityId }),
      );
      return toRedemption(row);
    });
  }

  private async refundPoints(
    transaction: Transaction,
    manager: MemberPrincipal,
    userId: string,
    { id, communityId, membershipId, rewardTitle, pointsCost }: RedemptionRow,
  ): Promise<void> {
    const entry = await this.points.addEntry(
      transaction,
      { userId, membershipId, communityId },
      {
        delta: pointsCost,
        reason: 'adjust',
        refId: id,
        description: describeRefund(rewardTitle, getI18n(SOURCE_LOCALE)),
        adjustedByUserId: manager.userId,
      },
    );
    await this.notifications.notifyMembers(
      transaction,
      { communityId, role: 'resident', membershipIds: [membershipId] },
      {
        type: 'reward',
        title: /* i18n */ {
          id: 'claim_voided.title',
          message: '{count, plural, one {# point} other {# points}} refunded',
          values: { count: pointsCost },
        },
        body: /* i18n */ {
          id: 'claim_voided.body',
          message: 'Your claim for “{rewardTitle}” was voided.',
          values: { rewardTitle },
        },
        subject: { kind: 'points', id: entry.id },
      },
    );
  }
}
