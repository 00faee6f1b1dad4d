import { Module } from '@nestjs/common';
import { MembershipsModule } from '../memberships/memberships.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { AdjustmentsService } from './adjustments.service';
import { PointsController } from './points.controller';
import { PointsService } from './points.service';

@Module({
  imports: [MembershipsModule, NotificationsModule],
  controllers: [PointsController],
  providers: [PointsService, AdjustmentsService],
  exports: [PointsService],
})
export class PointsModule {}
