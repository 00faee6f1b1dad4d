import { type CountedPage, createCountedPageSchema } from '@foyer/contracts/common';
import {
  type CreateRewardInput,
  createRewardSchema,
  type Reward,
  type RewardQuery,
  rewardQuerySchema,
  rewardSchema,
  type UpdateRewardInput,
  updateRewardSchema,
} from '@foyer/contracts/rewards';
import { Body, Controller, Delete, Get, HttpStatus, Patch, Post, Query } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { IdParam } from '#platform/http/id-param.decorator';
import type { MemberPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { RewardsService } from './rewards.service';

@Controller('communities/:communityId/rewards')
export class RewardsController {
  constructor(private readonly rewards: RewardsService) {}

  @Get()
  @Endpoint({
    permission: 'perks.read',
    summary: 'List rewards, newest first',
    response: createCountedPageSchema(rewardSchema),
  })
  listRewards(
    @Principal() member: MemberPrincipal,
    @Query({ schema: rewardQuerySchema }) query: RewardQuery,
  ): Promise<CountedPage<Reward>> {
    return this.rewards.listRewards(member.communityId, query);
  }

  @Post()
  @Endpoint({
    permission: 'perks.manage',
    summary: 'Add a reward',
    response: rewardSchema,
    status: HttpStatus.CREATED,
  })
  createReward(
    @Principal() manager: MemberPrincipal,
    @Body({ schema: createRewardSchema }) input: CreateRewardInput,
  ): Promise<Reward> {
    return this.rewards.createReward(manager, input);
  }

  @Get(':rewardId')
  @Endpoint({ permission: 'perks.read', summary: 'Get a reward', response: rewardSchema })
  getReward(
    @Principal() member: MemberPrincipal,
    @IdParam('rewardId') rewardId: string,
  ): Promise<Reward> {
    return this.rewards.getReward(member.communityId, rewardId);
  }

  @Patch(':rewardId')
  @Endpoint({ permission: 'perks.manage', summary: 'Change a reward', response: rewardSchema })
  updateReward(
    @Principal() manager: MemberPrincipal,
    @IdParam('rewardId') rewardId: string,
    @Body({ schema: updateRewardSchema }) input: UpdateRewardInput,
  ): Promise<Reward> {
    return this.rewards.updateReward(manager, rewardId, input);
  }

  @Delete(':rewardId')
  @Endpoint({ permission: 'perks.manage', summary: 'Remove a reward and keep its redemptions' })
  removeReward(
    @Principal() manager: MemberPrincipal,
    @IdParam('rewardId') rewardId: string,
  ): Promise<void> {
    return this.rewards.removeReward(manager, rewardId);
  }
}
