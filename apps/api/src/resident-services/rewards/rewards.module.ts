import { Module } from '@nestjs/common';
import { NotificationsModule } from '#messaging/notifications/notifications.module';
import { PhotosModule } from '#photos/photos.module';
import { PointsModule } from '../points/points.module';
import { ClaimsService } from './claims.service';
import { RedemptionsController } from './redemptions.controller';
import { RedemptionsService } from './redemptions.service';
import { RewardsController } from './rewards.controller';
import { RewardsService } from './rewards.service';

@Module({
  imports: [NotificationsModule, PhotosModule, PointsModule],
  controllers: [RewardsController, RedemptionsController],
  providers: [ClaimsService, RewardsService, RedemptionsService],
})
export class RewardsModule {}
