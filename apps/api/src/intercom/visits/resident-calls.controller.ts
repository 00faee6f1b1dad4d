import { type AccessEvent, accessEventSchema } from '@foyer/contracts/access-events';
import { type IdempotentRequest, idempotentRequestSchema } from '@foyer/contracts/common';
import { type UserCalls, userCallsSchema } from '@foyer/contracts/visits';
import { Body, Controller, Get, Post } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { IdParam } from '#platform/http/id-param.decorator';
import type { MemberPrincipal, UserPrincipal } from '#platform/principals/principals';
import { Principal, ReceivedAt } from '#platform/principals/request.decorators';
import { CallUnlockService } from './call-unlock.service';
import { ResidentCallsService } from './resident-calls.service';

const VISIT_PATH = 'communities/:communityId/visits/:visitId';

@Controller()
export class ResidentCallsController {
  constructor(
    private readonly callUnlock: CallUnlockService,
    private readonly residentCalls: ResidentCallsService,
  ) {}

  @Get('calls')
  @Endpoint({
    principal: 'user',
    summary: 'List the user’s active and missed calls, in all their communities',
    response: userCallsSchema,
  })
  listCalls(@Principal() user: UserPrincipal): Promise<UserCalls> {
    return this.residentCalls.listCalls(user);
  }

  @Post(`${VISIT_PATH}/answer`)
  @Endpoint({ permission: 'calls.answer', summary: 'Answer a ringing call; the first device wins' })
  answerCall(
    @Principal() member: MemberPrincipal,
    @IdParam('visitId') visitId: string,
  ): Promise<void> {
    return this.residentCalls.answerCall(member, visitId);
  }

  @Post(`${VISIT_PATH}/hang-up`)
  @Endpoint({
    permission: 'calls.answer',
    summary: 'Decline a ringing call, or end one that this device answered',
  })
  hangUpCall(
    @Principal() member: MemberPrincipal,
    @IdParam('visitId') visitId: string,
  ): Promise<void> {
    return this.residentCalls.hangUpCall(member, visitId);
  }

  @Post(`${VISIT_PATH}/unlock`)
  @Endpoint({
    permission: 'calls.answer',
    summary: 'Open the calling kiosk’s door, which answers a ringing call',
    response: accessEventSchema,
  })
  unlockKioskDoor(
    @Principal() member: MemberPrincipal,
    @IdParam('visitId') visitId: string,
    @Body({ schema: idempotentRequestSchema }) { requestId }: IdempotentRequest,
    @ReceivedAt() receivedAt: Date,
  ): Promise<AccessEvent> {
    return this.callUnlock.unlockDoor(member, { visitId, requestId, receivedAt });
  }

  @Post(`${VISIT_PATH}/dismiss`)
  @Endpoint({ permission: 'calls.answer', summary: 'Dismiss a missed call and all earlier ones' })
  dismissMissedCalls(
    @Principal() member: MemberPrincipal,
    @IdParam('visitId') visitId: string,
  ): Promise<void> {
    return this.residentCalls.dismissMissedCalls(member, visitId);
  }
}
