import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@foyer/contracts/common';
import {
  type CreateUnitInput,
  createUnitSchema,
  type Unit,
  type UpdateUnitInput,
  unitSchema,
  updateUnitSchema,
} from '@foyer/contracts/units';
import { Body, Controller, Get, HttpStatus, Patch, Post, Query } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { IdParam } from '#platform/http/id-param.decorator';
import type { CommunityPrincipal, MemberPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { SCRIPTED_REQUESTS_PER_MINUTE } from '#platform/rate-limits/request-limits.service';
import { UnitsService } from './units.service';

@Controller('communities/:communityId/units')
export class UnitsController {
  constructor(private readonly units: UnitsService) {}

  @Get()
  @Endpoint({
    permission: 'units.read',
    allowsApiKey: true,
    summary: 'List units by building and label',
    response: createPageSchema(unitSchema),
  })
  listUnits(
    @Principal() { communityId }: CommunityPrincipal,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Unit>> {
    return this.units.listUnits(communityId, query);
  }

  @Post()
  @Endpoint({
    permission: 'units.manage',
    summary: 'Add a unit',
    maxRequestsPerMinute: SCRIPTED_REQUESTS_PER_MINUTE,
    response: unitSchema,
    status: HttpStatus.CREATED,
  })
  createUnit(
    @Principal() manager: MemberPrincipal,
    @Body({ schema: createUnitSchema }) input: CreateUnitInput,
  ): Promise<Unit> {
    return this.units.createUnit(manager, input);
  }

  @Patch(':unitId')
  @Endpoint({ permission: 'units.manage', summary: 'Change a unit', response: unitSchema })
  updateUnit(
    @Principal() manager: MemberPrincipal,
    @IdParam('unitId') unitId: string,
    @Body({ schema: updateUnitSchema }) input: UpdateUnitInput,
  ): Promise<Unit> {
    return this.units.updateUnit(manager, unitId, input);
  }
}
