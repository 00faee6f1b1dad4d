import { createPageSchema, type Page } from '@foyer/contracts/common';
import {
  type Household,
  type HouseholdQuery,
  type HouseholdSummary,
  householdQuerySchema,
  householdSchema,
  householdSummarySchema,
  type Manager,
  managerSchema,
} from '@foyer/contracts/households';
import { Controller, Get, Query } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { IdParam } from '#platform/http/id-param.decorator';
import type { MemberPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { HouseholdsService } from './households.service';

@Controller('communities/:communityId')
export class HouseholdsController {
  constructor(private readonly households: HouseholdsService) {}

  @Get('households')
  @Endpoint({
    permission: 'residents.read',
    summary: 'Search units with their residents',
    response: createPageSchema(householdSummarySchema),
  })
  listHouseholds(
    @Principal() manager: MemberPrincipal,
    @Query({ schema: householdQuerySchema }) query: HouseholdQuery,
  ): Promise<Page<HouseholdSummary>> {
    return this.households.listHouseholds(manager.communityId, query);
  }

  @Get('households/:unitId')
  @Endpoint({
    permission: 'residents.read',
    summary: 'Get a unit with its residents and move-outs',
    response: householdSchema,
  })
  getHousehold(
    @Principal() manager: MemberPrincipal,
    @IdParam('unitId') unitId: string,
  ): Promise<Household> {
    return this.households.getHousehold(manager.communityId, unitId);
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
