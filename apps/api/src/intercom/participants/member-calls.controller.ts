import {
  type AccessEvent,
  accessEventSchema,
  type UnlockRequestInput,
  unlockRequestSchema,
} from '@foyer/contracts/access-events';
import {
  type SendReplyInput,
  sendReplySchema,
  type UserCalls,
  userCallsSchema,
} from '@foyer/contracts/visits';
import { Body, Controller, Get, Post } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { IdParam } from '#platform/http/id-param.decorator';
import type { MemberPrincipal, UserPrincipal } from '#platform/principals/principals';
import { Principal, ReceivedAt } from '#platform/principals/request.decorators';
import type { CallActor } from '../visits/call-rules';
import { CallActionsService } from './call-actions.service';
import { CallUnlockService } from './call-unlock.service';
import { MemberCallsService } from './member-calls.service';

const VISIT_PATH = 'communities/:communityId/visits/:visitId';

function toActor(member: MemberPrincipal, visitId: string): CallActor {
  return { visitId, participantId: member.sessionId, member };
}

@Controller()
export class MemberCallsController {
  constructor(
    private readonly callActions: CallActionsService,
    private readonly callUnlock: CallUnlockService,
    private readonly memberCalls: MemberCallsService,
  ) {}

  @Get('calls')
  @Endpoint({
    principal: 'user',
    summary: 'List the user’s active and missed calls, in all their communities',
    response: userCallsSchema,
  })
  listCalls(@Principal() user: UserPrincipal): Promise<UserCalls> {
    return this.memberCalls.listCalls(user);
  }

  @Post(`${VISIT_PATH}/answer`)
  @Endpoint({
    permission: 'calls.answer',
    summary: 'Answer a ringing call; the first device wins',
  })
  answerCall(
    @Principal() member: MemberPrincipal,
    @IdParam('visitId') visitId: string,
  ): Promise<void> {
    return this.callActions.answerCall(toActor(member, visitId));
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
    return this.callActions.hangUpCall(toActor(member, visitId));
  }

  @Post(`${VISIT_PATH}/reply`)
  @Endpoint({
    permission: 'calls.answer',
    summary: 'Show a short reply on the kiosk, which answers a ringing call',
  })
  sendReply(
    @Principal() member: MemberPrincipal,
    @IdParam('visitId') visitId: string,
    @Body({ schema: sendReplySchema }) { reply }: SendReplyInput,
  ): Promise<void> {
    return this.callActions.sendReply(toActor(member, visitId), reply);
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
    @Body({ schema: unlockRequestSchema }) input: UnlockRequestInput,
    @ReceivedAt() receivedAt: Date,
  ): Promise<AccessEvent> {
    return this.callUnlock.unlockDoor(toActor(member, visitId), { ...input, receivedAt });
  }

  @Post(`${VISIT_PATH}/dismiss`)
  @Endpoint({ permission: 'calls.answer', summary: 'Dismiss a missed call and all earlier ones' })
  dismissMissedCalls(
    @Principal() member: MemberPrincipal,
    @IdParam('visitId') visitId: string,
  ): Promise<void> {
    return this.memberCalls.dismissMissedCalls(member, visitId);
  }
}
