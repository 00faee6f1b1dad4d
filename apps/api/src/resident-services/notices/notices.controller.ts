import { createPageSchema, type Page } from '@foyer/contracts/common';
import {
  type CreateNoticeInput,
  createNoticeSchema,
  type Notice,
  type NoticeListQuery,
  noticeListQuerySchema,
  noticeSchema,
  type UpdateNoticeInput,
  updateNoticeSchema,
} from '@foyer/contracts/notices';
import { Body, Controller, Delete, Get, HttpStatus, Patch, Post, Query } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { IdParam } from '#platform/http/id-param.decorator';
import type { MemberPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { NoticesService } from './notices.service';

@Controller('communities/:communityId/notices')
export class NoticesController {
  constructor(private readonly notices: NoticesService) {}

  @Get()
  @Endpoint({
    permission: 'posts.read',
    summary: 'List notices and events',
    response: createPageSchema(noticeSchema),
  })
  listNotices(
    @Principal() { communityId }: MemberPrincipal,
    @Query({ schema: noticeListQuerySchema }) query: NoticeListQuery,
  ): Promise<Page<Notice>> {
    return this.notices.listNotices(communityId, query);
  }

  @Post()
  @Endpoint({
    permission: 'notices.post',
    summary: 'Post a notice or event, and notify the residents',
    response: noticeSchema,
    status: HttpStatus.CREATED,
  })
  createNotice(
    @Principal() manager: MemberPrincipal,
    @Body({ schema: createNoticeSchema }) input: CreateNoticeInput,
  ): Promise<Notice> {
    return this.notices.createNotice(manager, input);
  }

  @Get(':noticeId')
  @Endpoint({ permission: 'posts.read', summary: 'Get a notice', response: noticeSchema })
  getNotice(
    @Principal() { communityId }: MemberPrincipal,
    @IdParam('noticeId') id: string,
  ): Promise<Notice> {
    return this.notices.getNotice({ id, communityId });
  }

  @Patch(':noticeId')
  @Endpoint({
    permission: 'notices.post',
    summary: 'Edit a notice, without notifying again',
    response: noticeSchema,
  })
  updateNotice(
    @Principal() manager: MemberPrincipal,
    @IdParam('noticeId') id: string,
    @Body({ schema: updateNoticeSchema }) input: UpdateNoticeInput,
  ): Promise<Notice> {
    return this.notices.updateNotice(manager, id, input);
  }

  @Delete(':noticeId')
  @Endpoint({ permission: 'notices.post', summary: 'Delete a notice and its notifications' })
  deleteNotice(
    @Principal() manager: MemberPrincipal,
    @IdParam('noticeId') id: string,
  ): Promise<void> {
    return this.notices.deleteNotice(manager, id);
  }
}
