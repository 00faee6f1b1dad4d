import { createPageSchema, type Page } from '@foyer/contracts/common';
import {
  type AcceptInviteInput,
  acceptInviteSchema,
  type CreatedInvite,
  type CreateInviteInput,
  createdInviteSchema,
  createInviteSchema,
  type Invite,
  type InviteQuery,
  inviteQuerySchema,
  inviteSchema,
} from '@foyer/contracts/invites';
import { type Membership, membershipSchema } from '@foyer/contracts/memberships';
import { Body, Controller, Delete, Get, HttpStatus, Ip, Post, Query } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { IdParam } from '#platform/http/id-param.decorator';
import type { MemberPrincipal, UserPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { SCRIPTED_REQUESTS_PER_MINUTE } from '#platform/rate-limits/request-limits.service';
import { InviteRedemptionsService } from './invite-redemptions.service';
import { InvitesService } from './invites.service';

@Controller()
export class InvitesController {
  constructor(
    private readonly invites: InvitesService,
    private readonly redemptions: InviteRedemptionsService,
  ) {}

  @Get('communities/:communityId/invites')
  @Endpoint({
    permission: 'residents.manage',
    summary: 'List invites that can still be used',
    response: createPageSchema(inviteSchema),
  })
  listInvites(
    @Principal() manager: MemberPrincipal,
    @Query({ schema: inviteQuerySchema }) query: InviteQuery,
  ): Promise<Page<Invite>> {
    return this.invites.listInvites(manager.communityId, query);
  }

  @Post('communities/:communityId/invites')
  @Endpoint({
    permission: 'residents.manage',
    summary: 'Create an invite code',
    maxRequestsPerMinute: SCRIPTED_REQUESTS_PER_MINUTE,
    response: createdInviteSchema,
    status: HttpStatus.CREATED,
  })
  createInvite(
    @Principal() manager: MemberPrincipal,
    @Body({ schema: createInviteSchema }) input: CreateInviteInput,
  ): Promise<CreatedInvite> {
    return this.invites.createInvite(manager, input);
  }

  @Delete('communities/:communityId/invites/:inviteId')
  @Endpoint({ permission: 'residents.manage', summary: 'Revoke an invite' })
  revokeInvite(
    @Principal() manager: MemberPrincipal,
    @IdParam('inviteId') inviteId: string,
  ): Promise<void> {
    return this.invites.revokeInvite(manager, inviteId);
  }

  @Post('memberships')
  @Endpoint({
    principal: 'user',
    summary: 'Join a community with an invite code',
    response: membershipSchema,
    status: HttpStatus.CREATED,
  })
  acceptInvite(
    @Principal() user: UserPrincipal,
    @Body({ schema: acceptInviteSchema }) input: AcceptInviteInput,
    @Ip() ipAddress: string,
  ): Promise<Membership> {
    return this.redemptions.acceptInvite(user.userId, input, ipAddress);
  }
}
