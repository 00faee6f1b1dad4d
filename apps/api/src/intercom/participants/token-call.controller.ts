import {
  type AccessEvent,
  accessEventSchema,
  type UnlockRequestInput,
  unlockRequestSchema,
} from '@foyer/contracts/access-events';
import {
  type ParticipantCall,
  participantCallSchema,
  type SendReplyInput,
  sendReplySchema,
} from '@foyer/contracts/visits';
import { Body, Controller, Get, Post } from '@nestjs/common';
import { UnlockService } from '#access/unlock/unlock.service';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { IdParam } from '#platform/http/id-param.decorator';
import { Principal, ReceivedAt } from '#platform/principals/request.decorators';
import type { CallActor } from '../visits/call-rules';
import { CallActionsService } from './call-actions.service';
import { CallTokensService } from './call-tokens.service';
import { CallUnlockService } from './call-unlock.service';

@Controller('call')
export class TokenCallController {
  constructor(
    private readonly callActions: CallActionsService,
    private readonly callTokens: CallTokensService,
    private readonly callUnlock: CallUnlockService,
    private readonly unlock: UnlockService,
  ) {}

  @Get()
  @Endpoint({
    principal: 'call_participant',
    summary: 'Read the call whose token is the bearer; changes nothing',
    response: participantCallSchema,
  })
  getTokenCall(@Principal() actor: CallActor): Promise<ParticipantCall> {
    return this.callTokens.getCall(actor);
  }

  @Post('answer')
  @Endpoint({
    principal: 'call_participant',
    summary: 'Answer the ringing call; the first participant wins',
  })
  answerTokenCall(@Principal() actor: CallActor): Promise<void> {
    return this.callActions.answerCall(actor);
  }

  @Post('hang-up')
  @Endpoint({
    principal: 'call_participant',
    summary: 'Decline the ringing call, or end it if this participant answered',
  })
  hangUpTokenCall(@Principal() actor: CallActor): Promise<void> {
    return this.callActions.hangUpCall(actor);
  }

  @Post('reply')
  @Endpoint({
    principal: 'call_participant',
    summary: 'Show a short reply on the kiosk, which answers the ringing call',
  })
  sendTokenReply(
    @Principal() actor: CallActor,
    @Body({ schema: sendReplySchema }) { reply }: SendReplyInput,
  ): Promise<void> {
    return this.callActions.sendReply(actor, reply);
  }

  @Post('unlock')
  @Endpoint({
    principal: 'call_participant',
    summary: 'Open the calling kiosk’s door, which answers the ringing call',
    response: accessEventSchema,
  })
  unlockWithCallToken(
    @Principal() actor: CallActor,
    @Body({ schema: unlockRequestSchema }) input: UnlockRequestInput,
    @ReceivedAt() receivedAt: Date,
  ): Promise<AccessEvent> {
    return this.callUnlock.unlockDoor(actor, { ...input, receivedAt });
  }

  @Get('unlocks/:requestId')
  @Endpoint({
    principal: 'call_participant',
    summary: 'Read the outcome of the participant’s unlock request; opens nothing',
    response: accessEventSchema,
  })
  getCallUnlockOutcome(
    @Principal() { visitId, member }: CallActor,
    @IdParam('requestId') requestId: string,
  ): Promise<AccessEvent> {
    return this.unlock.getOutcome(
      requestId,
      (event) => event.visitId === visitId && event.membershipId === member.membershipId,
    );
  }
}
