import { createPageSchema, type Page } from '@foyer/contracts/common';
import {
  type Membership,
  membershipSchema,
  type UpdateMemberInput,
  type UpdateMembershipInput,
  updateMemberSchema,
  updateMembershipSchema,
} from '@foyer/contracts/memberships';
import { Body, Controller, Delete, Get, Patch } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { IdParam } from '#platform/http/id-param.decorator';
import type { MemberPrincipal, UserPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { MembersService } from './members.service';
import { MembershipsService } from './memberships.service';

@Controller()
export class MembershipsController {
  constructor(
    private readonly members: MembersService,
    private readonly memberships: MembershipsService,
  ) {}

  @Get('memberships')
  @Endpoint({
    principal: 'user',
    summary: 'List the user’s memberships, all in one page',
    response: createPageSchema(membershipSchema),
  })
  async listMemberships(@Principal() user: UserPrincipal): Promise<Page<Membership>> {
    return { items: await this.memberships.listMemberships(user.userId), nextCursor: null };
  }

  @Patch('communities/:communityId/membership')
  @Endpoint({
    permission: 'membership.edit_own',
    summary: 'Change the member’s own settings',
    response: membershipSchema,
  })
  updateSettings(
    @Principal() member: MemberPrincipal,
    @Body({ schema: updateMembershipSchema }) input: UpdateMembershipInput,
  ): Promise<Membership> {
    return this.memberships.updateSettings(member, input);
  }

  @Patch('communities/:communityId/memberships/:membershipId')
  @Endpoint({
    permission: 'residents.manage',
    summary: 'Change a member’s role, unit, dates or record',
  })
  updateMember(
    @Principal() manager: MemberPrincipal,
    @IdParam('membershipId') membershipId: string,
    @Body({ schema: updateMemberSchema }) input: UpdateMemberInput,
  ): Promise<void> {
    return this.members.updateMember(manager, membershipId, input);
  }

  @Delete('communities/:communityId/memberships/:membershipId')
  @Endpoint({ permission: 'residents.manage', summary: 'End a membership, with any staff role' })
  endMembership(
    @Principal() manager: MemberPrincipal,
    @IdParam('membershipId') membershipId: string,
  ): Promise<void> {
    return this.members.removeMember(manager, membershipId);
  }
}
