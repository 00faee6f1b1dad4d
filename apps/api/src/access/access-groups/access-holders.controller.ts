import {
  type AccessHolder,
  type AccessHolderQuery,
  accessHolderQuerySchema,
  accessHolderSchema,
  type DoorEntitlement,
  doorEntitlementSchema,
} from '@foyer/contracts/access-groups';
import {
  type CountedPage,
  createCountedPageSchema,
  createPageSchema,
  type Page,
} from '@foyer/contracts/common';
import { Controller, Get, Query } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { IdParam } from '#platform/http/id-param.decorator';
import type { MemberPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { AccessHoldersService } from './access-holders.service';

@Controller('communities/:communityId')
export class AccessHoldersController {
  constructor(private readonly holders: AccessHoldersService) {}

  @Get('access-holders')
  @Endpoint({
    permission: 'access_groups.manage',
    summary: 'List residents and staff by name, with their access groups',
    response: createCountedPageSchema(accessHolderSchema),
  })
  listHolders(
    @Principal() manager: MemberPrincipal,
    @Query({ schema: accessHolderQuerySchema }) query: AccessHolderQuery,
  ): Promise<CountedPage<AccessHolder>> {
    return this.holders.listHolders(manager.communityId, query);
  }

  @Get('memberships/:membershipId/doors')
  @Endpoint({
    permission: 'access_groups.manage',
    summary: 'List the doors that a person may open and why, all in one page',
    response: createPageSchema(doorEntitlementSchema),
  })
  async listEntitlements(
    @Principal() manager: MemberPrincipal,
    @IdParam('membershipId') membershipId: string,
  ): Promise<Page<DoorEntitlement>> {
    return {
      items: await this.holders.listEntitlements(manager.communityId, membershipId),
      nextCursor: null,
    };
  }
}
