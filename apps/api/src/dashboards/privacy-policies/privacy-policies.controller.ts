import { type InviteCodeInput, inviteCodeSchema } from '@foyer/contracts/invites';
import {
  type PrivacyPolicy,
  type PrivacyPolicyQuery,
  privacyPolicyQuerySchema,
  privacyPolicySchema,
} from '@foyer/contracts/privacy-policies';
import { Body, Controller, Get, Ip, Post, Query } from '@nestjs/common';
import { InviteRedemptionsService } from '#occupancy/invites/invite-redemptions.service';
import { Endpoint } from '#platform/http/endpoint.decorator';
import type { UserPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { PrivacyPoliciesService } from './privacy-policies.service';

@Controller('privacy-policy')
export class PrivacyPoliciesController {
  constructor(
    private readonly inviteRedemptions: InviteRedemptionsService,
    private readonly policies: PrivacyPoliciesService,
  ) {}

  @Get()
  @Endpoint({
    principal: 'public',
    summary: 'Get the settings that a community’s privacy page states',
    response: privacyPolicySchema,
  })
  getPrivacyPolicy(
    @Query({ schema: privacyPolicyQuerySchema }) query: PrivacyPolicyQuery,
  ): Promise<PrivacyPolicy> {
    return this.policies.getPolicy(query.communityId);
  }

  @Post('lookup')
  @Endpoint({
    principal: 'user',
    summary: 'Get the privacy page of an invite’s community, without joining',
    response: privacyPolicySchema,
  })
  async lookUpPrivacyPolicy(
    @Principal() user: UserPrincipal,
    @Body({ schema: inviteCodeSchema }) { inviteCode }: InviteCodeInput,
    @Ip() ipAddress: string,
  ): Promise<PrivacyPolicy> {
    const communityId = await this.inviteRedemptions.getInviteCommunityId(
      user.userId,
      inviteCode,
      ipAddress,
    );
    return this.policies.getPolicy(communityId);
  }
}
