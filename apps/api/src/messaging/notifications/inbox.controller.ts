import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@foyer/contracts/common';
import type { Locale } from '@foyer/contracts/locales';
import {
  type MarkInboxReadQuery,
  markInboxReadQuerySchema,
  type Notification,
  notificationSchema,
} from '@foyer/contracts/notifications';
import { Controller, Get, Post, Query } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { IdParam } from '#platform/http/id-param.decorator';
import { RequestLocale } from '#platform/languages/request-language';
import type { MemberPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { InboxService } from './inbox.service';

@Controller('communities/:communityId/notifications')
export class InboxController {
  constructor(private readonly inbox: InboxService) {}

  @Get()
  @Endpoint({
    permission: 'notifications.read',
    summary: 'List the caller’s notifications, newest first',
    response: createPageSchema(notificationSchema),
  })
  listNotifications(
    @Principal() member: MemberPrincipal,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
    @RequestLocale() locale: Locale | undefined,
  ): Promise<Page<Notification>> {
    return this.inbox.listNotifications(member, query, locale);
  }

  @Post('read')
  @Endpoint({
    permission: 'notifications.read',
    summary: 'Mark every notification, or those about one subject, as read',
  })
  markInboxRead(
    @Principal() member: MemberPrincipal,
    @Query({ schema: markInboxReadQuerySchema }) { subjectId }: MarkInboxReadQuery,
  ): Promise<void> {
    return this.inbox.markInboxRead(member, subjectId);
  }

  @Post(':notificationId/read')
  @Endpoint({ permission: 'notifications.read', summary: 'Mark a notification as read' })
  markNotificationRead(
    @Principal() member: MemberPrincipal,
    @IdParam('notificationId') notificationId: string,
  ): Promise<void> {
    return this.inbox.markNotificationRead(member, notificationId);
  }
}
