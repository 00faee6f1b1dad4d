import {
  type AccessEvent,
  accessEventSchema,
  type UnlockRequestInput,
  unlockRequestSchema,
} from '@foyer/contracts/access-events';
import { Body, Controller, Get, Post } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { IdParam } from '#platform/http/id-param.decorator';
import type { MemberPrincipal } from '#platform/principals/principals';
import { Principal, ReceivedAt } from '#platform/principals/request.decorators';
import { UnlockService } from './unlock.service';

@Controller('communities/:communityId')
export class UnlockController {
  constructor(private readonly unlock: UnlockService) {}

  @Post('doors/:doorId/unlock')
  @Endpoint({
    permission: 'doors.open',
    summary: 'Open a door; succeeds only if its relay pulsed',
    response: accessEventSchema,
  })
  unlockDoor(
    @Principal() member: MemberPrincipal,
    @IdParam('doorId') doorId: string,
    @Body({ schema: unlockRequestSchema }) input: UnlockRequestInput,
    @ReceivedAt() receivedAt: Date,
  ): Promise<AccessEvent> {
    return this.unlock.unlockByTap(member, { ...input, doorId, receivedAt });
  }

  @Get('unlocks/:requestId')
  @Endpoint({
    permission: 'doors.open',
    summary: 'Read the outcome of the member’s unlock request; opens nothing',
    response: accessEventSchema,
  })
  getUnlockOutcome(
    @Principal() { userId, communityId }: MemberPrincipal,
    @IdParam('requestId') requestId: string,
  ): Promise<AccessEvent> {
    return this.unlock.getOutcome(
      requestId,
      (event) => event.userId === userId && event.communityId === communityId,
    );
  }
}
