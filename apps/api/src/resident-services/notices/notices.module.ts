import { Module } from '@nestjs/common';
import { NotificationsModule } from '#messaging/notifications/notifications.module';
import { NoticeFanOutService } from './notice-fan-out.service';
import { NoticesController } from './notices.controller';
import { NoticesService } from './notices.service';

@Module({
  imports: [NotificationsModule],
  controllers: [NoticesController],
  providers: [NoticeFanOutService, NoticesService],
})
export class NoticesModule {}
