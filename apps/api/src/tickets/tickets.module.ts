import { Module } from '@nestjs/common';
import { NotificationsModule } from '../notifications/notifications.module';
import { PhotosModule } from '../photos/photos.module';
import { TicketCommentsService } from './ticket-comments.service';
import { TicketUpdatesService } from './ticket-updates.service';
import { TicketsController } from './tickets.controller';
import { TicketsService } from './tickets.service';

@Module({
  imports: [NotificationsModule, PhotosModule],
  controllers: [TicketsController],
  providers: [TicketCommentsService, TicketUpdatesService, TicketsService],
  exports: [TicketsService],
})
export class TicketsModule {}
