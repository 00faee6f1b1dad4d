import { Module } from '@nestjs/common';
import { ContactNoticesModule } from './contact-notices/contact-notices.module';
import { NotificationsModule } from './notifications/notifications.module';
import { OutboxModule } from './outbox/outbox.module';
import { MessagingExportModule } from './personal-data/messaging-export.module';

@Module({
  imports: [ContactNoticesModule, MessagingExportModule, NotificationsModule, OutboxModule],
})
export class MessagingModule {}
