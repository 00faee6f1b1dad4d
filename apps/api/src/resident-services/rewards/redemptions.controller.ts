import {
  type CountedPage,
  createCountedPageSchema,
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@foyer/contracts/common';
import {
  type CommunityRedemption,
  communityRedemptionSchema,
  type RedeemRewardInput,
  type Redemption,
  type RedemptionQuery,
  redeemRewardSchema,
  redemptionQuerySchema,
  redemptionSchema,
} from '@foyer/contracts/rewards';
import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { IdParam } from '#platform/http/id-param.decorator';
import type { MemberPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { ClaimsService } from './claims.service';
import { RedemptionsService } from './redemptions.service';

@Controller('communities/:communityId')
export class RedemptionsController {
  constructor(
    private readonly redemptions: RedemptionsService,
    private readonly claims: ClaimsService,
  ) {}

  @Post('rewards/:rewardId/redeem')
  @Endpoint({
    permission: 'perks.use',
    summary: 'Spend points on a reward and get its claim code',
    response: redemptionSchema,
  })
  redeemReward(
    @Principal() member: MemberPrincipal,
    @IdParam('rewardId') rewardId: string,
    @Body({ schema: redeemRewardSchema }) input: RedeemRewardInput,
  ): Promise<Redemption> {
    return this.redemptions.redeemReward(member, rewardId, input);
  }

  @Get('membership/redemptions')
  @Endpoint({
    permission: 'perks.use',
    summary: 'List the member’s own redemptions, newest first',
    response: createPageSchema(redemptionSchema),
  })
  listOwnRedemptions(
    @Principal() member: MemberPrincipal,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Redemption>> {
    return this.redemptions.listOwnRedemptions(member.membershipId, query);
  }

  @Get('redemptions')
  @Endpoint({
    permission: 'rewards.hand_over',
    summary: 'List or search the community’s redemptions, newest first',
    response: createCountedPageSchema(communityRedemptionSchema),
  })
  listCommunityRedemptions(
    @Principal() manager: MemberPrincipal,
    @Query({ schema: redemptionQuerySchema }) query: RedemptionQuery,
  ): Promise<CountedPage<CommunityRedemption>> {
    return this.claims.listCommunityRedemptions(manager.communityId, query);
  }

  @Post('redemptions/:redemptionId/hand-over')
  @Endpoint({
    permission: 'rewards.hand_over',
    summary: 'Record that a redeemed reward was handed over, once',
    response: redemptionSchema,
  })
  markHandedOver(
    @Principal() manager: MemberPrincipal,
    @IdParam('redemptionId') redemptionId: string,
  ): Promise<Redemption> {
    return this.claims.markHandedOver(manager, redemptionId);
  }

  @Post('redemptions/:redemptionId/void')
  @Endpoint({
    permission: 'perks.manage',
    summary: 'Void a pending redemption, refund its points and restock its reward',
    response: redemptionSchema,
  })
  voidRedemption(
    @Principal() manager: MemberPrincipal,
    @IdParam('redemptionId') redemptionId: string,
  ): Promise<Redemption> {
    return this.claims.voidRedemption(manager, redemptionId);
  }
}
