import { Module } from '@nestjs/common';
import { NotificationsModule } from '#messaging/notifications/notifications.module';
import { AlertMailService } from './alert-mail.service';
import { DeviceAlertsService } from './device-alerts.service';
import { DoorAlertsService } from './door-alerts.service';

@Module({
  imports: [NotificationsModule],
  providers: [AlertMailService, DeviceAlertsService, DoorAlertsService],
  exports: [AlertMailService, DeviceAlertsService],
})
export class DeviceAlertsModule {}
