import type { Page } from '@foyer/contracts/common';
import {
  type NoticeReach,
  noticeReachSchema,
  type UnreadUnit,
  unreadUnitPageSchema,
} from '@foyer/contracts/notice-reach';
import { Controller, Get } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { IdParam } from '#platform/http/id-param.decorator';
import type { MemberPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { NoticeReachService } from './notice-reach.service';

@Controller('communities/:communityId/notices/:noticeId')
export class NoticeReachController {
  constructor(private readonly reach: NoticeReachService) {}

  @Get('reach')
  @Endpoint({
    permission: 'notices.post',
    summary: 'Count the households that were sent a post, and those that read it',
    response: noticeReachSchema,
  })
  getReach(
    @Principal() { communityId }: MemberPrincipal,
    @IdParam('noticeId') id: string,
  ): Promise<NoticeReach> {
    return this.reach.getReach({ id, communityId });
  }

  @Get('unread-units')
  @Endpoint({
    permission: 'notices.post',
    summary: 'List the units of a post’s audience that have not read it, all in one page',
    response: unreadUnitPageSchema,
  })
  async listUnreadUnits(
    @Principal() { communityId }: MemberPrincipal,
    @IdParam('noticeId') id: string,
  ): Promise<Page<UnreadUnit>> {
    return { items: await this.reach.listUnreadUnits({ id, communityId }), nextCursor: null };
  }
}
