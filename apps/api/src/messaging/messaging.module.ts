import { Module } from '@nestjs/common';
import { NotificationsModule } from './notifications/notifications.module';
import { OutboxModule } from './outbox/outbox.module';

@Module({ imports: [NotificationsModule, OutboxModule] })
export class MessagingModule {}
