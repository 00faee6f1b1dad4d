import { type AccessEvent, accessEventSchema } from '@foyer/contracts/access-events';
import { type IdempotentRequest, idempotentRequestSchema } from '@foyer/contracts/common';
import { Body, Controller, Post } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { IdParam } from '#platform/http/id-param.decorator';
import type { MemberPrincipal } from '#platform/principals/principals';
import { Principal, ReceivedAt } from '#platform/principals/request.decorators';
import { UnlockService } from './unlock.service';

@Controller('communities/:communityId/doors/:doorId/unlock')
export class UnlockController {
  constructor(private readonly unlock: UnlockService) {}

  @Post()
  @Endpoint({
    permission: 'doors.open',
    summary: 'Open a door; succeeds only if its relay pulsed',
    response: accessEventSchema,
  })
  unlockDoor(
    @Principal() member: MemberPrincipal,
    @IdParam('doorId') doorId: string,
    @Body({ schema: idempotentRequestSchema }) { requestId }: IdempotentRequest,
    @ReceivedAt() receivedAt: Date,
  ): Promise<AccessEvent> {
    return this.unlock.unlockByTap(member, { doorId, requestId, receivedAt });
  }
}
