import { Module } from '@nestjs/common';
import { MembershipsModule } from '#identity/memberships/memberships.module';
import { NotificationsModule } from '#messaging/notifications/notifications.module';
import { PhotosModule } from '#photos/photos.module';
import { TicketCommentsService } from './ticket-comments.service';
import { TicketEditsService } from './ticket-edits.service';
import { TicketErasureService } from './ticket-erasure.service';
import { TicketReadsService } from './ticket-reads.service';
import { TicketUpdatesService } from './ticket-updates.service';
import { TicketsController } from './tickets.controller';
import { TicketsService } from './tickets.service';

@Module({
  imports: [MembershipsModule, NotificationsModule, PhotosModule],
  controllers: [TicketsController],
  providers: [
    TicketCommentsService,
    TicketEditsService,
    TicketErasureService,
    TicketReadsService,
    TicketUpdatesService,
    TicketsService,
  ],
  exports: [TicketUpdatesService],
})
export class TicketsModule {}
