import {
  type CountedPage,
  createCountedPageSchema,
  createPageSchema,
  type Page,
} from '@foyer/contracts/common';
import {
  type CancelMoveOutQuery,
  cancelMoveOutQuerySchema,
  type Household,
  type HouseholdQuery,
  type HouseholdSummary,
  householdQuerySchema,
  householdSchema,
  householdSummarySchema,
  type Manager,
  type MoveOutInput,
  managerSchema,
  moveOutInputSchema,
} from '@foyer/contracts/households';
import { Body, Controller, Delete, Get, Post, Query } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { IdParam } from '#platform/http/id-param.decorator';
import type { CommunityPrincipal, MemberPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { HouseholdMovesService } from './household-moves.service';
import { HouseholdsService } from './households.service';

@Controller('communities/:communityId')
export class HouseholdsController {
  constructor(
    private readonly households: HouseholdsService,
    private readonly moves: HouseholdMovesService,
  ) {}

  @Get('households')
  @Endpoint({
    permission: 'residents.read',
    allowsApiKey: true,
    summary: 'Search units with their residents',
    response: createCountedPageSchema(householdSummarySchema),
  })
  listHouseholds(
    @Principal() { communityId }: CommunityPrincipal,
    @Query({ schema: householdQuerySchema }) query: HouseholdQuery,
  ): Promise<CountedPage<HouseholdSummary>> {
    return this.households.listHouseholds(communityId, query);
  }

  @Get('households/:unitId')
  @Endpoint({
    permission: 'residents.read',
    allowsApiKey: true,
    summary: 'Get a unit with its residents and move-outs',
    response: householdSchema,
  })
  getHousehold(
    @Principal() { communityId }: CommunityPrincipal,
    @IdParam('unitId') unitId: string,
  ): Promise<Household> {
    return this.households.getHousehold(communityId, unitId);
  }

  @Post('households/:unitId/move-out')
  @Endpoint({
    permission: 'residents.manage',
    summary: 'Move people out of a unit, now or at a set time. Staff keep their role',
  })
  moveOutHousehold(
    @Principal() manager: MemberPrincipal,
    @IdParam('unitId') unitId: string,
    @Body({ schema: moveOutInputSchema }) input: MoveOutInput,
  ): Promise<void> {
    return this.moves.moveOutHousehold(manager, unitId, input);
  }

  @Delete('households/:unitId/move-out')
  @Endpoint({ permission: 'residents.manage', summary: 'Cancel a unit’s scheduled move-outs' })
  cancelMoveOuts(
    @Principal() manager: MemberPrincipal,
    @IdParam('unitId') unitId: string,
    @Query({ schema: cancelMoveOutQuerySchema }) query: CancelMoveOutQuery,
  ): Promise<void> {
    return this.moves.cancelMoveOuts(manager, unitId, query);
  }

  @Get('managers')
  @Endpoint({
    permission: 'staff.manage',
    summary: 'List the community’s staff, all in one page',
    response: createPageSchema(managerSchema),
  })
  async listManagers(@Principal() manager: MemberPrincipal): Promise<Page<Manager>> {
    return { items: await this.households.listManagers(manager.communityId), nextCursor: null };
  }
}
