import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@foyer/contracts/common';
import {
  type CreateKeyInput,
  createKeySchema,
  type KeyOpening,
  keyOpeningSchema,
  type RenewKeyInput,
  renewKeySchema,
  type SharedKey,
  sharedKeySchema,
} from '@foyer/contracts/keys';
import { Body, Controller, Get, HttpStatus, Post, Query } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { IdParam } from '#platform/http/id-param.decorator';
import type { MemberPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { type RateLimit, RateLimitsService } from '#platform/rate-limits/rate-limits.service';
import { KeysService } from './keys.service';

export const KEYS_PER_MEMBER: RateLimit = {
  name: 'keys_per_member',
  maxAttempts: 200,
  windowSeconds: 3600,
};

@Controller('communities/:communityId/keys')
export class KeysController {
  constructor(
    private readonly keys: KeysService,
    private readonly rateLimits: RateLimitsService,
  ) {}

  @Get()
  @Endpoint({
    permission: 'keys.share',
    summary: 'List the member’s keys: valid ones first, then the most recently ended',
    response: createPageSchema(sharedKeySchema),
  })
  listKeys(
    @Principal() member: MemberPrincipal,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<SharedKey>> {
    return this.keys.listKeys(member, query);
  }

  @Post()
  @Endpoint({
    permission: 'keys.share',
    summary: 'Create a key and its link',
    response: sharedKeySchema,
    status: HttpStatus.CREATED,
  })
  async createKey(
    @Principal() member: MemberPrincipal,
    @Body({ schema: createKeySchema }) input: CreateKeyInput,
  ): Promise<SharedKey> {
    await this.rateLimits.consumeAttempt(KEYS_PER_MEMBER, member.membershipId);
    return this.keys.createKey(member, input);
  }

  @Get(':keyId')
  @Endpoint({
    permission: 'keys.share',
    summary: 'Read one of the member’s keys',
    response: sharedKeySchema,
  })
  getKey(
    @Principal() member: MemberPrincipal,
    @IdParam('keyId') keyId: string,
  ): Promise<SharedKey> {
    return this.keys.getKey(member, keyId);
  }

  @Get(':keyId/openings')
  @Endpoint({
    permission: 'keys.share',
    summary: 'List a key’s granted and denied attempts, newest first',
    response: createPageSchema(keyOpeningSchema),
  })
  listOpenings(
    @Principal() member: MemberPrincipal,
    @IdParam('keyId') keyId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<KeyOpening>> {
    return this.keys.listOpenings(member, keyId, query);
  }

  @Post(':keyId/renew')
  @Endpoint({
    permission: 'keys.share',
    summary: 'Extend one of the member’s valid keys, which keeps its link and PIN',
    response: sharedKeySchema,
  })
  renewKey(
    @Principal() member: MemberPrincipal,
    @IdParam('keyId') keyId: string,
    @Body({ schema: renewKeySchema }) input: RenewKeyInput,
  ): Promise<SharedKey> {
    return this.keys.renewKey(member, keyId, input);
  }

  @Post(':keyId/revoke')
  @Endpoint({
    permission: 'keys.share',
    summary: 'Revoke one of the member’s keys',
    response: sharedKeySchema,
  })
  revokeKey(
    @Principal() member: MemberPrincipal,
    @IdParam('keyId') keyId: string,
  ): Promise<SharedKey> {
    return this.keys.revokeKey(member, keyId);
  }
}
