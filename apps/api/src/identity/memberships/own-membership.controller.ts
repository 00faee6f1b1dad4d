import { type Membership, membershipSchema } from '@foyer/contracts/memberships';
import { Controller, Delete, Put } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import type { MemberPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { OwnMembershipService } from './own-membership.service';

@Controller('communities/:communityId/membership')
export class OwnMembershipController {
  constructor(private readonly ownMembership: OwnMembershipService) {}

  @Put('privacy-acceptance')
  @Endpoint({
    permission: 'membership.edit_own',
    summary: 'Record that the member accepts the privacy page',
    response: membershipSchema,
  })
  acceptPrivacyPolicy(@Principal() member: MemberPrincipal): Promise<Membership> {
    return this.ownMembership.acceptPrivacyPolicy(member);
  }

  @Delete()
  @Endpoint({ permission: 'membership.edit_own', summary: 'Leave the community' })
  leaveCommunity(@Principal() member: MemberPrincipal): Promise<void> {
    return this.ownMembership.leaveCommunity(member);
  }
}
