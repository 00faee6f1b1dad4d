import {
  type PersonalPin,
  type PersonalPinStatus,
  personalPinSchema,
  personalPinStatusSchema,
} from '@foyer/contracts/pins';
import { Controller, Delete, Get, HttpStatus, Post } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { IdParam } from '#platform/http/id-param.decorator';
import type { MemberPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { type RateLimit, RateLimitsService } from '#platform/rate-limits/rate-limits.service';
import { PersonalPinsService } from './personal-pins.service';

/** Per caller and owner. Each PIN is taken out of the community's supply for good. */
const PINS_PER_MEMBER: RateLimit = {
  name: 'pins_per_member',
  maxAttempts: 20,
  windowSeconds: 3600,
};

@Controller('communities/:communityId/memberships/:membershipId/pin')
export class PersonalPinsController {
  constructor(
    private readonly personalPins: PersonalPinsService,
    private readonly rateLimits: RateLimitsService,
  ) {}

  @Get()
  @Endpoint({
    permission: 'membership.edit_own',
    summary: 'Read whether a member has a personal PIN; another member’s needs residents.manage',
    response: personalPinStatusSchema,
  })
  getStatus(
    @Principal() caller: MemberPrincipal,
    @IdParam('membershipId') membershipId: string,
  ): Promise<PersonalPinStatus> {
    return this.personalPins.getStatus(caller, membershipId);
  }

  @Post()
  @Endpoint({
    permission: 'membership.edit_own',
    summary: 'Create or replace a personal PIN; another member’s needs residents.manage',
    response: personalPinSchema,
    status: HttpStatus.CREATED,
  })
  async createPin(
    @Principal() caller: MemberPrincipal,
    @IdParam('membershipId') membershipId: string,
  ): Promise<PersonalPin> {
    await this.rateLimits.consumeAttempt(PINS_PER_MEMBER, `${caller.membershipId}:${membershipId}`);
    return this.personalPins.createPin(caller, membershipId);
  }

  @Delete()
  @Endpoint({
    permission: 'membership.edit_own',
    summary: 'Remove a personal PIN; another member’s needs residents.manage',
  })
  removePin(
    @Principal() caller: MemberPrincipal,
    @IdParam('membershipId') membershipId: string,
  ): Promise<void> {
    return this.personalPins.removePin(caller, membershipId);
  }
}
