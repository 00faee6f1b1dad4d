import { Module } from '@nestjs/common';
import { MembershipsModule } from '#identity/memberships/memberships.module';
import { UsersModule } from '#identity/users/users.module';
import { OutboxModule } from '../outbox/outbox.module';
import { InboxController } from './inbox.controller';
import { InboxService } from './inbox.service';
import { NotificationEmailsService } from './notification-emails.service';
import { NotificationErasureService } from './notification-erasure.service';
import { NotificationSettingsController } from './notification-settings.controller';
import { NotificationSettingsService } from './notification-settings.service';
import { NotificationsService } from './notifications.service';
import { PushOutboxService } from './push-outbox.service';
import { StaffMailService } from './staff-mail.service';

@Module({
  imports: [MembershipsModule, OutboxModule, UsersModule],
  controllers: [InboxController, NotificationSettingsController],
  providers: [
    InboxService,
    NotificationEmailsService,
    NotificationErasureService,
    NotificationSettingsService,
    NotificationsService,
    PushOutboxService,
    StaffMailService,
  ],
  exports: [InboxService, NotificationEmailsService, NotificationsService, StaffMailService],
})
export class NotificationsModule {}
