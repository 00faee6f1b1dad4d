import { type CountedPage, createCountedPageSchema } from '@foyer/contracts/common';
import { type RenewKeyInput, renewKeySchema } from '@foyer/contracts/keys';
import {
  type CreatePassInput,
  createPassSchema,
  type Pass,
  type PassQuery,
  passQuerySchema,
  passSchema,
} from '@foyer/contracts/passes';
import { Body, Controller, Get, HttpStatus, Post, Query } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { IdParam } from '#platform/http/id-param.decorator';
import type { MemberPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { type RateLimit, RateLimitsService } from '#platform/rate-limits/rate-limits.service';
import { KEYS_PER_MEMBER } from '../keys/keys.controller';
import { PassesService } from './passes.service';

const NEW_PINS_PER_MEMBER: RateLimit = { ...KEYS_PER_MEMBER, name: 'pass_pins_per_member' };

@Controller('communities/:communityId/community-keys')
export class PassesController {
  constructor(
    private readonly passes: PassesService,
    private readonly rateLimits: RateLimitsService,
  ) {}

  @Get()
  @Endpoint({
    permission: 'passes.issue',
    summary: 'List the passes whose doors the member may issue, the latest end first',
    response: createCountedPageSchema(passSchema),
  })
  listPasses(
    @Principal() member: MemberPrincipal,
    @Query({ schema: passQuerySchema }) query: PassQuery,
  ): Promise<CountedPage<Pass>> {
    return this.passes.listPasses(member, query);
  }

  @Post()
  @Endpoint({
    permission: 'passes.issue',
    summary: 'Issue a pass with a link and a PIN',
    response: passSchema,
    status: HttpStatus.CREATED,
  })
  async createPass(
    @Principal() member: MemberPrincipal,
    @Body({ schema: createPassSchema }) input: CreatePassInput,
  ): Promise<Pass> {
    await this.rateLimits.consumeAttempt(KEYS_PER_MEMBER, member.membershipId);
    return this.passes.createPass(member, input);
  }

  @Get(':passId')
  @Endpoint({ permission: 'passes.issue', summary: 'Read a pass', response: passSchema })
  getPass(@Principal() member: MemberPrincipal, @IdParam('passId') passId: string): Promise<Pass> {
    return this.passes.getPass(member, passId);
  }

  @Post(':passId/renew')
  @Endpoint({
    permission: 'passes.issue',
    summary: 'Extend a valid or expired pass, which keeps its link and PIN',
    response: passSchema,
  })
  renewPass(
    @Principal() member: MemberPrincipal,
    @IdParam('passId') passId: string,
    @Body({ schema: renewKeySchema }) input: RenewKeyInput,
  ): Promise<Pass> {
    return this.passes.renewPass(member, passId, input);
  }

  @Post(':passId/pin')
  @Endpoint({
    permission: 'passes.issue',
    summary: 'Replace a pass’s PIN and link',
    response: passSchema,
  })
  async replacePinAndLink(
    @Principal() member: MemberPrincipal,
    @IdParam('passId') passId: string,
  ): Promise<Pass> {
    await this.rateLimits.consumeAttempt(NEW_PINS_PER_MEMBER, member.membershipId);
    return this.passes.replacePinAndLink(member, passId);
  }

  @Post(':passId/revoke')
  @Endpoint({ permission: 'passes.issue', summary: 'Revoke a pass', response: passSchema })
  revokePass(
    @Principal() member: MemberPrincipal,
    @IdParam('passId') passId: string,
  ): Promise<Pass> {
    return this.passes.revokePass(member, passId);
  }
}
