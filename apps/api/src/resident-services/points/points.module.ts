import { Module } from '@nestjs/common';
import { MembershipsModule } from '#identity/memberships/memberships.module';
import { NotificationsModule } from '#messaging/notifications/notifications.module';
import { AdjustmentsService } from './adjustments.service';
import { PointsController } from './points.controller';
import { PointsService } from './points.service';
import { PointsErasureService } from './points-erasure.service';

@Module({
  imports: [MembershipsModule, NotificationsModule],
  controllers: [PointsController],
  providers: [AdjustmentsService, PointsErasureService, PointsService],
  exports: [PointsService],
})
export class PointsModule {}
