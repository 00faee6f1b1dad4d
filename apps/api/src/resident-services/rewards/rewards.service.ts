import { randomUUID } from 'node:crypto';
import type { CountedPage } from '@foyer/contracts/common';
import {
  type CreateRewardInput,
  type Reward,
  type RewardQuery,
  STOCK_CHANGED_CODE,
  type UpdateRewardInput,
} from '@foyer/contracts/rewards';
import { Injectable } from '@nestjs/common';
import { AuditService } from '#identity/audit-events/audit.service';
import { PicturesService } from '#photos/pictures.service';
import { Clock } from '#platform/adapters/clock';
import { Database, type Transaction } from '#platform/database/database';
import { addTotalCount, createPage } from '#platform/database/pagination';
import { createConflictError, createNotFoundError } from '#platform/errors/api-error';
import type { MemberPrincipal } from '#platform/principals/principals';
import { UserSockets } from '#platform/realtime/user-sockets';
import * as repository from './rewards.repository';
import type { RewardRow } from './rewards.tables';

function toAuditValues({ title, pointsCost, stock }: RewardRow): object {
  return { title, pointsCost, stock };
}

@Injectable()
export class RewardsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly userSockets: UserSockets,
    private readonly pictures: PicturesService,
    private readonly audit: AuditService,
  ) {}

  async listRewards(communityId: string, query: RewardQuery): Promise<CountedPage<Reward>> {
    const page = createPage(await repository.selectRewardPage(this.database, communityId, query), {
      limit: query.limit,
      getSortKey: repository.REWARD_ORDERS[query.sort].getSortKey,
      toItem: (row) => this.toReward(row),
    });
    return addTotalCount(page, query, () =>
      repository.countRewards(this.database, communityId, query),
    );
  }

  async getReward(communityId: string, rewardId: string): Promise<Reward> {
    const row = await repository.findReward(this.database, { communityId, rewardId });
    if (!row) throw createNotFoundError('reward');
    return this.toReward(row);
  }

  createReward(actor: MemberPrincipal, input: CreateRewardInput): Promise<Reward> {
    const { communityId } = actor;
    const values = { ...input, id: randomUUID(), communityId, createdAt: this.clock.getNow() };
    return this.database.runTransaction(async (transaction) => {
      const row = await repository.insertReward(transaction, values);
      const isRepeatedRequest = row.id !== values.id;
      if (isRepeatedRequest) return this.toReward(row);
      await this.pictures.replacePicture(transaction, actor, { nextId: input.pictureId });
      await this.audit.recordEvent(transaction, actor, {
        action: 'reward.added',
        subject: { id: row.id, name: row.title },
        after: toAuditValues(row),
      });
      this.emitUpdateOnCommit(transaction, communityId);
      return this.toReward(row);
    });
  }

  updateReward(
    actor: MemberPrincipal,
    rewardId: string,
    { expectedStock, ...changes }: UpdateRewardInput,
  ): Promise<Reward> {
    const key = { communityId: actor.communityId, rewardId };
    return this.database.runTransaction(async (transaction) => {
      const previousRow = await repository.lockReward(transaction, key);
      if (!previousRow) throw createNotFoundError('reward');
      if (expectedStock !== undefined && expectedStock !== previousRow.stock) {
        throw createConflictError(
          STOCK_CHANGED_CODE,
          `The stock changed to ${previousRow.stock} while you were editing. Check your number and save again.`,
        );
      }
      const row = await repository.updateReward(transaction, rewardId, changes);
      await this.pictures.replacePicture(transaction, actor, {
        previousId: previousRow.pictureId,
        nextId: changes.pictureId,
      });
      await this.audit.recordEvent(transaction, actor, {
        action: 'reward.changed',
        subject: { id: rewardId, name: row.title },
        before: previousRow,
        after: toAuditValues(row),
      });
      this.emitUpdateOnCommit(transaction, actor.communityId);
      return this.toReward(row);
    });
  }

  removeReward(actor: MemberPrincipal, rewardId: string): Promise<void> {
    const key = { communityId: actor.communityId, rewardId };
    return this.database.runTransaction(async (transaction) => {
      const row = await repository.lockReward(transaction, key);
      if (!row) throw createNotFoundError('reward');
      await repository.updateReward(transaction, rewardId, {
        removedAt: this.clock.getNow(),
        pictureId: null,
      });
      await this.pictures.replacePicture(transaction, actor, {
        previousId: row.pictureId,
        nextId: null,
      });
      await this.audit.recordEvent(transaction, actor, {
        action: 'reward.removed',
        subject: { id: rewardId, name: row.title },
        before: toAuditValues(row),
      });
      this.emitUpdateOnCommit(transaction, actor.communityId);
    });
  }

  private toReward(row: RewardRow): Reward {
    return { ...row, picture: this.pictures.signPicture(row.pictureId) };
  }

  private emitUpdateOnCommit(transaction: Transaction, communityId: string): void {
    transaction.onCommit(() =>
      this.userSockets.emitToCommunity(communityId, 'perks:update', { communityId }),
    );
  }
}
