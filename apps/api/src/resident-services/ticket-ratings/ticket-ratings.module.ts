import { Module } from '@nestjs/common';
import { PointsModule } from '../points/points.module';
import { TicketsModule } from '../tickets/tickets.module';
import { RatingErasureService } from './rating-erasure.service';
import { TicketRatingsController } from './ticket-ratings.controller';
import { TicketRatingsService } from './ticket-ratings.service';

@Module({
  imports: [PointsModule, TicketsModule],
  controllers: [TicketRatingsController],
  providers: [RatingErasureService, TicketRatingsService],
})
export class TicketRatingsModule {}
