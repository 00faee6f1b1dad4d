import {
  type CheckInCode,
  type CheckInStatus,
  type CreateCheckInInput,
  checkInCodeSchema,
  checkInStatusSchema,
  createCheckInSchema,
} from '@foyer/contracts/event-check-ins';
import { Body, Controller, Get, HttpStatus, Post } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { IdParam } from '#platform/http/id-param.decorator';
import type { MemberPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { EventCheckInsService } from './event-check-ins.service';

@Controller('communities/:communityId/notices/:noticeId')
export class EventCheckInsController {
  constructor(private readonly checkIns: EventCheckInsService) {}

  @Get('check-in-code')
  @Endpoint({
    permission: 'notices.post',
    summary: 'Get the code that residents scan at an event',
    response: checkInCodeSchema,
  })
  getCheckInCode(
    @Principal() manager: MemberPrincipal,
    @IdParam('noticeId') noticeId: string,
  ): Promise<CheckInCode> {
    return this.checkIns.getCheckInCode(manager, noticeId);
  }

  @Get('check-in')
  @Endpoint({
    permission: 'perks.use',
    summary: 'Get an event’s check-in window and the member’s own check-in',
    response: checkInStatusSchema,
  })
  getCheckInStatus(
    @Principal() member: MemberPrincipal,
    @IdParam('noticeId') noticeId: string,
  ): Promise<CheckInStatus> {
    return this.checkIns.getCheckInStatus(member, noticeId);
  }

  @Post('check-in')
  @Endpoint({
    permission: 'perks.use',
    summary: 'Check in with an event’s code and earn points, once',
    response: checkInStatusSchema,
    status: HttpStatus.CREATED,
  })
  createCheckIn(
    @Principal() member: MemberPrincipal,
    @IdParam('noticeId') noticeId: string,
    @Body({ schema: createCheckInSchema }) input: CreateCheckInInput,
  ): Promise<CheckInStatus> {
    return this.checkIns.createCheckIn(member, noticeId, input.code);
  }
}
