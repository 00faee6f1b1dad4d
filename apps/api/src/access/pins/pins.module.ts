import { Module } from '@nestjs/common';
import { NotificationsModule } from '#messaging/notifications/notifications.module';
import { PersonalPinsController } from './personal-pins.controller';
import { PersonalPinsService } from './personal-pins.service';
import { PinsService } from './pins.service';

@Module({
  imports: [NotificationsModule],
  controllers: [PersonalPinsController],
  providers: [PersonalPinsService, PinsService],
  exports: [PinsService],
})
export class PinsModule {}
