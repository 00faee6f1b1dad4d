import { Module } from '@nestjs/common';
import { DeviceAlertsModule } from '#access/device-alerts/device-alerts.module';
import { NotificationsModule } from '#messaging/notifications/notifications.module';
import { ParticipantsModule } from '../participants/participants.module';
import { RingingModule } from '../ringing/ringing.module';
import { TelephoneAlertsService } from './telephone-alerts.service';
import { TelephoneGatewaySockets } from './telephone-gateway-sockets';
import { TelephoneRingChannel } from './telephone-ring-channel';

@Module({
  imports: [DeviceAlertsModule, NotificationsModule, ParticipantsModule, RingingModule],
  providers: [TelephoneAlertsService, TelephoneGatewaySockets, TelephoneRingChannel],
})
export class TelephoneModule {}
