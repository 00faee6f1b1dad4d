import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@foyer/contracts/common';
import {
  type CreateHouseholdRequestInput,
  createHouseholdRequestSchema,
  type HouseholdDecision,
  type HouseholdRequest,
  householdDecisionSchema,
  householdRequestSchema,
  type OwnHousehold,
  ownHouseholdSchema,
} from '@foyer/contracts/household-requests';
import { Body, Controller, Delete, Get, HttpStatus, Post, Query } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { IdParam } from '#platform/http/id-param.decorator';
import type { MemberPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { HouseholdDecisionsService } from './household-decisions.service';
import { HouseholdRequestsService } from './household-requests.service';

@Controller('communities/:communityId')
export class HouseholdRequestsController {
  constructor(
    private readonly decisions: HouseholdDecisionsService,
    private readonly requests: HouseholdRequestsService,
  ) {}

  @Get('household')
  @Endpoint({
    permission: 'household.edit_own',
    summary: 'Get the members of the caller’s unit, and the caller’s requests',
    response: ownHouseholdSchema,
  })
  getOwnHousehold(@Principal() member: MemberPrincipal): Promise<OwnHousehold> {
    return this.requests.getOwnHousehold(member);
  }

  @Post('household-requests')
  @Endpoint({
    permission: 'household.edit_own',
    summary: 'Ask to add a person to the caller’s unit',
    response: householdRequestSchema,
    status: HttpStatus.CREATED,
  })
  createRequest(
    @Principal() member: MemberPrincipal,
    @Body({ schema: createHouseholdRequestSchema }) input: CreateHouseholdRequestInput,
  ): Promise<HouseholdRequest> {
    return this.requests.createRequest(member, input);
  }

  @Get('household-requests')
  @Endpoint({
    permission: 'residents.manage',
    summary: 'List pending household requests',
    response: createPageSchema(householdRequestSchema),
  })
  listPendingRequests(
    @Principal() manager: MemberPrincipal,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<HouseholdRequest>> {
    return this.requests.listPendingRequests(manager.communityId, query);
  }

  @Get('household-requests/:householdRequestId')
  @Endpoint({
    permission: 'residents.manage',
    summary: 'Get a household request',
    response: householdRequestSchema,
  })
  getRequest(
    @Principal() manager: MemberPrincipal,
    @IdParam('householdRequestId') id: string,
  ): Promise<HouseholdRequest> {
    return this.requests.getRequest(manager.communityId, id);
  }

  @Delete('household-requests/:householdRequestId')
  @Endpoint({
    permission: 'household.edit_own',
    summary: 'Withdraw one of the caller’s pending requests',
  })
  withdrawRequest(
    @Principal() member: MemberPrincipal,
    @IdParam('householdRequestId') id: string,
  ): Promise<void> {
    return this.requests.withdrawRequest(member, id);
  }

  @Post('household-requests/:householdRequestId/decision')
  @Endpoint({
    permission: 'residents.manage',
    summary: 'Approve or decline a household request',
    response: householdRequestSchema,
  })
  decideRequest(
    @Principal() manager: MemberPrincipal,
    @IdParam('householdRequestId') id: string,
    @Body({ schema: householdDecisionSchema }) decision: HouseholdDecision,
  ): Promise<HouseholdRequest> {
    return this.decisions.decideRequest(manager, id, decision);
  }
}
