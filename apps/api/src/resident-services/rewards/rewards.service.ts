import type { Page, PageQuery } from '@foyer/contracts/common';
import {
  type CreateRewardInput,
  type Reward,
  STOCK_CHANGED_CODE,
  type UpdateRewardInput,
} from '@foyer/contracts/rewards';
import { Injectable } from '@nestjs/common';
import { Clock } from '#platform/adapters/clock';
import { Database } from '#platform/database/database';
import { createPage } from '#platform/database/pagination';
import { createConflictError, createNotFoundError } from '#platform/errors/api-error';
import { UserSockets } from '#platform/realtime/user-sockets';
import * as repository from './rewards.repository';

@Injectable()
export class RewardsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly userSockets: UserSockets,
  ) {}

  async listRewards(communityId: string, query: PageQuery): Promise<Page<Reward>> {
    return createPage(await repository.selectRewardPage(this.database, communityId, query), {
      limit: query.limit,
      getSortKey: (row) => [row.createdAt, row.id],
      toItem: (row) => row,
    });
  }

  async getReward(communityId: string, rewardId: string): Promise<Reward> {
    const row = await repository.findReward(this.database, { communityId, rewardId });
    if (!row) throw createNotFoundError('reward');
    return row;
  }

  async createReward(communityId: string, input: CreateRewardInput): Promise<Reward> {
    const row = await repository.insertReward(this.database, {
      ...input,
      communityId,
      createdAt: this.clock.getNow(),
    });
    this.emitUpdate(communityId);
    return row;
  }

  async updateReward(
    communityId: string,
    rewardId: string,
    input: UpdateRewardInput,
  ): Promise<Reward> {
    const row = await repository.updateReward(this.database, { communityId, rewardId }, input);
    if (!row) {
      const { stock } = await this.getReward(communityId, rewardId);
      throw createConflictError(
        STOCK_CHANGED_CODE,
        `The stock changed to ${stock} while you were editing. Check your number and save again.`,
      );
    }
    this.emitUpdate(communityId);
    return row;
  }

  async removeReward(communityId: string, rewardId: string): Promise<void> {
    const key = { communityId, rewardId };
    const wasFound = await repository.removeReward(this.database, key, this.clock.getNow());
    if (!wasFound) throw createNotFoundError('reward');
    this.emitUpdate(communityId);
  }

  private emitUpdate(communityId: string): void {
    this.userSockets.emitToCommunity(communityId, 'perks:update', { communityId });
  }
}
