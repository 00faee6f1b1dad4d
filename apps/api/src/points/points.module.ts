import { Module } from '@nestjs/common';
import { MembershipsModule } from '../memberships/memberships.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { UsersModule } from '../users/users.module';
import { AdjustmentsService } from './adjustments.service';
import { PointsController } from './points.controller';
import { PointsService } from './points.service';
import { PointsErasureService } from './points-erasure.service';

@Module({
  imports: [MembershipsModule, NotificationsModule, UsersModule],
  controllers: [PointsController],
  providers: [AdjustmentsService, PointsErasureService, PointsService],
  exports: [PointsService],
})
export class PointsModule {}
