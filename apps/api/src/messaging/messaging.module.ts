import { Module } from '@nestjs/common';
import { ContactNoticesModule } from './contact-notices/contact-notices.module';
import { NotificationsModule } from './notifications/notifications.module';
import { OutboxModule } from './outbox/outbox.module';

@Module({ imports: [ContactNoticesModule, NotificationsModule, OutboxModule] })
export class MessagingModule {}
