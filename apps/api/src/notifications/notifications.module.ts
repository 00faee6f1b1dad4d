import { Module } from '@nestjs/common';
import { MembershipsModule } from '../memberships/memberships.module';
import { InboxController } from './inbox.controller';
import { InboxService } from './inbox.service';
import { NotificationSettingsController } from './notification-settings.controller';
import { NotificationSettingsService } from './notification-settings.service';
import { NotificationsService } from './notifications.service';
import { PushOutboxService } from './push-outbox.service';

@Module({
  imports: [MembershipsModule],
  controllers: [InboxController, NotificationSettingsController],
  providers: [InboxService, NotificationSettingsService, NotificationsService, PushOutboxService],
  exports: [NotificationsService],
})
export class NotificationsModule {}
