import { Module } from '@nestjs/common';
import { NotificationsModule } from '#messaging/notifications/notifications.module';
import { PointsModule } from '../points/points.module';
import { RedemptionsController } from './redemptions.controller';
import { RedemptionsService } from './redemptions.service';
import { RewardsController } from './rewards.controller';
import { RewardsService } from './rewards.service';

@Module({
  imports: [NotificationsModule, PointsModule],
  controllers: [RewardsController, RedemptionsController],
  providers: [RewardsService, RedemptionsService],
})
export class RewardsModule {}
