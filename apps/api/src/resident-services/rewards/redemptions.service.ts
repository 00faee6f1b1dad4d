import { randomUUID } from 'node:crypto';
import type { Page, PageQuery } from '@foyer/contracts/common';
import { formatOneTimeCode } from '@foyer/contracts/one-time-codes';
import type { RedeemRewardInput, Redemption } from '@foyer/contracts/rewards';
import { Injectable } from '@nestjs/common';
import { lockMembership } from '#identity/locks';
import { NotificationsService } from '#messaging/notifications/notifications.service';
import { Clock } from '#platform/adapters/clock';
import { Database, type Transaction } from '#platform/database/database';
import { createPage } from '#platform/database/pagination';
import { createConflictError, createNotFoundError } from '#platform/errors/api-error';
import type { MemberPrincipal } from '#platform/principals/principals';
import { PointsService } from '../points/points.service';
import { createShortCode } from '../points/short-code';
import * as repository from './redemptions.repository';
import { decrementStock, findReward, type RewardKey } from './rewards.repository';
import type { RewardRow } from './rewards.tables';

export function toRedemption(row: repository.RedemptionSummaryRow): Redemption {
  return {
    ...row,
    claimCode: formatOneTimeCode(row.claimCode),
    redeemedAt: row.redeemedAt.toISOString(),
    handedOverAt: row.handedOverAt?.toISOString() ?? null,
    voidedAt: row.voidedAt?.toISOString() ?? null,
  };
}

async function reserveReward(
  transaction: Transaction,
  key: RewardKey,
  expectedPointsCost: number | undefined,
): Promise<RewardRow> {
  const reward = await decrementStock(transaction, key);
  if (!reward) {
    throw (await findReward(transaction, key))
      ? createConflictError('out_of_stock', /* i18n */ 'This reward is out of stock')
      : createNotFoundError('reward');
  }
  if (expectedPointsCost !== undefined && expectedPointsCost !== reward.pointsCost) {
    throw createConflictError(
      'cost_changed',
      /* i18n */ {
        id: 'This reward now costs {count, plural, one {# point} other {# points}}',
        values: { count: reward.pointsCost },
      },
    );
  }
  return reward;
}

@Injectable()
export class RedemptionsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly notifications: NotificationsService,
    private readonly points: PointsService,
  ) {}

  redeemReward(
    member: MemberPrincipal,
    rewardId: string,
    input: RedeemRewardInput,
  ): Promise<Redemption> {
    return this.database.runTransaction(async (transaction) => {
      await lockMembership(transaction, member);
      const earlierRow = await repository.findRedemptionByRequest(
        transaction,
        member.membershipId,
        input.requestId,
      );
      if (!earlierRow) return this.createRedemption(transaction, member, rewardId, input);
      if (earlierRow.rewardId !== rewardId) {
        throw createConflictError(
          'request_id_reused',
          /* i18n */ 'This request already redeemed another reward',
        );
      }
      return toRedemption(earlierRow);
    });
  }

  async listOwnRedemptions(membershipId: string, query: PageQuery): Promise<Page<Redemption>> {
    return createPage(await repository.selectOwnPage(this.database, membershipId, query), {
      limit: query.limit,
      getSortKey: (row) => [row.redeemedAt, row.id],
      toItem: toRedemption,
    });
  }

  private async createRedemption(
    transaction: Transaction,
    member: MemberPrincipal,
    rewardId: string,
    { requestId, expectedPointsCost }: RedeemRewardInput,
  ): Promise<Redemption> {
    const { communityId, membershipId, userId } = member;
    const reward = await reserveReward(transaction, { communityId, rewardId }, expectedPointsCost);
    const row = {
      id: randomUUID(),
      communityId,
      rewardId,
      membershipId,
      requestId,
      rewardTitle: reward.title,
      pointsCost: reward.pointsCost,
      claimCode: createShortCode(),
      redeemedAt: this.clock.getNow(),
      handedOverAt: null,
      handedOverByUserId: null,
      voidedAt: null,
    };
    await repository.insertRedemption(transaction, row);
    await this.points.addEntry(transaction, member, {
      delta: -reward.pointsCost,
      reason: 'redeem',
      refId: row.id,
      description: reward.title,
    });
    const redemption = toRedemption(row);
    await this.notifications.notifyMembers(
      transaction,
      { communityId, role: 'manager', excludedUserId: userId },
      {
        type: 'reward',
        title: /* i18n */ { id: 'reward_claimed.title', message: 'Reward to hand over' },
        body: /* i18n */ {
          id: 'reward_claimed.body',
          message: '{rewardTitle}, claim code {claimCode}',
          values: { rewardTitle: reward.title, claimCode: redemption.claimCode },
        },
        subject: { kind: 'reward', id: row.id },
      },
    );
    return redemption;
  }
}
