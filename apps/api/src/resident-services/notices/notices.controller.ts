import {
  type CountedPage,
  createCountedPageSchema,
  createPageSchema,
  type Page,
} from '@foyer/contracts/common';
import {
  type CreateNoticeInput,
  createNoticeSchema,
  type ManagedNoticeQuery,
  managedNoticeQuerySchema,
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
import { NoticeQueriesService } from './notice-queries.service';
import { NoticesService } from './notices.service';

@Controller('communities/:communityId')
export class NoticesController {
  constructor(
    private readonly notices: NoticesService,
    private readonly queries: NoticeQueriesService,
  ) {}

  @Get('notices')
  @Endpoint({
    permission: 'posts.read',
    summary: 'List notices and events',
    response: createPageSchema(noticeSchema),
  })
  listNotices(
    @Principal() member: MemberPrincipal,
    @Query({ schema: noticeListQuerySchema }) query: NoticeListQuery,
  ): Promise<Page<Notice>> {
    return this.queries.listNotices(member, query);
  }

  @Get('managed-notices')
  @Endpoint({
    permission: 'notices.post',
    summary: 'Search and count the notices and events of every building',
    response: createCountedPageSchema(noticeSchema),
  })
  searchNotices(
    @Principal() manager: MemberPrincipal,
    @Query({ schema: managedNoticeQuerySchema }) query: ManagedNoticeQuery,
  ): Promise<CountedPage<Notice>> {
    return this.queries.searchNotices(manager, query);
  }

  @Post('notices')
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

  @Get('notices/:noticeId')
  @Endpoint({ permission: 'posts.read', summary: 'Get a notice', response: noticeSchema })
  getNotice(
    @Principal() member: MemberPrincipal,
    @IdParam('noticeId') id: string,
  ): Promise<Notice> {
    return this.queries.getNotice(member, id);
  }

  @Patch('notices/:noticeId')
  @Endpoint({
    permission: 'notices.post',
    summary: 'Edit a notice. Residents are told only of a new time or place',
    response: noticeSchema,
  })
  updateNotice(
    @Principal() manager: MemberPrincipal,
    @IdParam('noticeId') id: string,
    @Body({ schema: updateNoticeSchema }) input: UpdateNoticeInput,
  ): Promise<Notice> {
    return this.notices.updateNotice(manager, id, input);
  }

  @Post('notices/:noticeId/cancel')
  @Endpoint({
    permission: 'notices.post',
    summary: 'Mark an event or a dated notice as cancelled, and tell the residents',
    response: noticeSchema,
  })
  cancelNotice(
    @Principal() manager: MemberPrincipal,
    @IdParam('noticeId') id: string,
  ): Promise<Notice> {
    return this.notices.cancelNotice(manager, id);
  }

  @Delete('notices/:noticeId')
  @Endpoint({
    permission: 'notices.post',
    summary: 'Delete a notice. Residents are told that an upcoming event is cancelled',
  })
  deleteNotice(
    @Principal() manager: MemberPrincipal,
    @IdParam('noticeId') id: string,
  ): Promise<void> {
    return this.notices.deleteNotice(manager, id);
  }
}
