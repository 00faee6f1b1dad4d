import {
  type CountedPage,
  createCountedPageSchema,
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@foyer/contracts/common';
import {
  type AdjustPointsInput,
  adjustPointsSchema,
  type BalanceQuery,
  balanceQuerySchema,
  type PointsEntry,
  pointsEntrySchema,
  type ResidentBalance,
  residentBalanceSchema,
} from '@foyer/contracts/points';
import type { I18n } from '@lingui/core';
import { Body, Controller, Get, HttpStatus, Post, Query } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { IdParam } from '#platform/http/id-param.decorator';
import { RequestI18n } from '#platform/languages/request-language';
import type { MemberPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { AdjustmentsService } from './adjustments.service';
import { PointsService } from './points.service';

@Controller('communities/:communityId/points')
export class PointsController {
  constructor(
    private readonly points: PointsService,
    private readonly adjustments: AdjustmentsService,
  ) {}

  @Get('entries')
  @Endpoint({
    permission: 'perks.use',
    summary: 'List the member’s own points history, newest first',
    response: createPageSchema(pointsEntrySchema),
  })
  listEntries(
    @Principal() member: MemberPrincipal,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
    @RequestI18n() i18n: I18n,
  ): Promise<Page<PointsEntry>> {
    return this.points.listEntries(member, query, i18n);
  }

  @Get('balances')
  @Endpoint({
    permission: 'perks.manage',
    summary: 'List or search residents with their balances',
    response: createCountedPageSchema(residentBalanceSchema),
  })
  listBalances(
    @Principal() manager: MemberPrincipal,
    @Query({ schema: balanceQuerySchema }) query: BalanceQuery,
  ): Promise<CountedPage<ResidentBalance>> {
    return this.points.listBalances(manager.communityId, query);
  }

  @Get('balances/:membershipId')
  @Endpoint({
    permission: 'perks.manage',
    summary: 'Get a resident’s balance',
    response: residentBalanceSchema,
  })
  getBalance(
    @Principal() manager: MemberPrincipal,
    @IdParam('membershipId') membershipId: string,
  ): Promise<ResidentBalance> {
    return this.points.getBalance(manager.communityId, membershipId);
  }

  @Post('adjustments')
  @Endpoint({
    permission: 'perks.manage',
    summary: 'Add or deduct a resident’s points, with a note',
    response: pointsEntrySchema,
    status: HttpStatus.CREATED,
  })
  adjustPoints(
    @Principal() manager: MemberPrincipal,
    @Body({ schema: adjustPointsSchema }) input: AdjustPointsInput,
  ): Promise<PointsEntry> {
    return this.adjustments.adjustPoints(manager, input);
  }
}
