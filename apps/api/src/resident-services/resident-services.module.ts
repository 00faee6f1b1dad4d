import { Module } from '@nestjs/common';
import { CouponsModule } from './coupons/coupons.module';
import { EventCheckInsModule } from './event-check-ins/event-check-ins.module';
import { NoticesModule } from './notices/notices.module';
import { ResidentServicesExportModule } from './personal-data/resident-services-export.module';
import { PointsModule } from './points/points.module';
import { RewardsModule } from './rewards/rewards.module';
import { TicketRatingsModule } from './ticket-ratings/ticket-ratings.module';
import { TicketsModule } from './tickets/tickets.module';
import { VideosModule } from './videos/videos.module';

@Module({
  imports: [
    CouponsModule,
    EventCheckInsModule,
    NoticesModule,
    PointsModule,
    ResidentServicesExportModule,
    RewardsModule,
    TicketRatingsModule,
    TicketsModule,
    VideosModule,
  ],
})
export class ResidentServicesModule {}
