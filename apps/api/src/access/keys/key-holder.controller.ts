import {
  type AccessEvent,
  accessEventSchema,
  type UnlockRequestInput,
  unlockRequestSchema,
} from '@foyer/contracts/access-events';
import { type GuestKey, guestKeySchema } from '@foyer/contracts/keys';
import type { I18n } from '@lingui/core';
import { Body, Controller, Get, Post } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { IdParam } from '#platform/http/id-param.decorator';
import { RequestI18n } from '#platform/languages/request-language';
import { Principal, ReceivedAt } from '#platform/principals/request.decorators';
import { UnlockService } from '../unlock/unlock.service';
import type { KeyHolderPrincipal } from './key-holder.repository';
import { KeyHolderService } from './key-holder.service';
import { KeyUnlockService } from './key-unlock.service';

@Controller('key')
export class KeyHolderController {
  constructor(
    private readonly keyHolders: KeyHolderService,
    private readonly keyUnlock: KeyUnlockService,
    private readonly unlock: UnlockService,
  ) {}

  @Get()
  @Endpoint({
    principal: 'key_holder',
    summary: 'Read the key whose token is the bearer; changes nothing',
    response: guestKeySchema,
  })
  getGuestKey(
    @Principal() holder: KeyHolderPrincipal,
    @RequestI18n() i18n: I18n,
  ): Promise<GuestKey> {
    return this.keyHolders.getGuestKey(holder, i18n);
  }

  @Post('doors/:doorId/unlock')
  @Endpoint({
    principal: 'key_holder',
    summary: 'Open a door with a shared key; succeeds only if its relay pulsed',
    response: accessEventSchema,
  })
  unlockDoor(
    @Principal() holder: KeyHolderPrincipal,
    @IdParam('doorId') doorId: string,
    @Body({ schema: unlockRequestSchema }) input: UnlockRequestInput,
    @ReceivedAt() receivedAt: Date,
  ): Promise<AccessEvent> {
    return this.keyUnlock.unlockWithKey(holder, { ...input, doorId, receivedAt });
  }

  @Get('unlocks/:requestId')
  @Endpoint({
    principal: 'key_holder',
    summary: 'Read the outcome of the key’s unlock request; opens nothing',
    response: accessEventSchema,
  })
  getUnlockOutcome(
    @Principal() { key }: KeyHolderPrincipal,
    @IdParam('requestId') requestId: string,
  ): Promise<AccessEvent> {
    return this.unlock.getOutcome(requestId, (event) => event.keyId === key.id);
  }
}
