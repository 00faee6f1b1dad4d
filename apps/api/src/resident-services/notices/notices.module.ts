import { Module } from '@nestjs/common';
import { BuildingsModule } from '#identity/buildings/buildings.module';
import { UsersModule } from '#identity/users/users.module';
import { NotificationsModule } from '#messaging/notifications/notifications.module';
import { OutboxModule } from '#messaging/outbox/outbox.module';
import { ResidentContactsModule } from '#messaging/resident-contacts/resident-contacts.module';
import { PhotosModule } from '#photos/photos.module';
import { NoticeFanOutService } from './notice-fan-out.service';
import { NoticeQueriesService } from './notice-queries.service';
import { NoticeReachController } from './notice-reach.controller';
import { NoticeReachService } from './notice-reach.service';
import { NoticesController } from './notices.controller';
import { NoticesService } from './notices.service';
import { UrgentMessagesService } from './urgent-messages.service';

@Module({
  imports: [
    BuildingsModule,
    NotificationsModule,
    OutboxModule,
    PhotosModule,
    ResidentContactsModule,
    UsersModule,
  ],
  controllers: [NoticeReachController, NoticesController],
  providers: [
    NoticeFanOutService,
    NoticeQueriesService,
    NoticeReachService,
    NoticesService,
    UrgentMessagesService,
  ],
  exports: [NoticeQueriesService],
})
export class NoticesModule {}
