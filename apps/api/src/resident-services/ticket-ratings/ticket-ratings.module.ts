import { Module } from '@nestjs/common';
import { PointsModule } from '../points/points.module';
import { RatingErasureService } from './rating-erasure.service';
import { TicketRatingsController } from './ticket-ratings.controller';
import { TicketRatingsService } from './ticket-ratings.service';

@Module({
  imports: [PointsModule],
  controllers: [TicketRatingsController],
  providers: [RatingErasureService, TicketRatingsService],
})
export class TicketRatingsModule {}
