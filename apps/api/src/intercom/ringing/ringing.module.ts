import { Module } from '@nestjs/common';
import { PhotosModule } from '#photos/photos.module';
import { AppRingChannel } from './app-ring-channel';
import { IncomingCallsService } from './incoming-calls.service';
import { OutboundLimitsService } from './outbound-limits.service';
import { ParticipantSockets } from './participant-sockets';
import { RingChannels } from './ring-channel';
import { RingSettingsController } from './ring-settings.controller';
import { RingSettingsService } from './ring-settings.service';

@Module({
  imports: [PhotosModule],
  controllers: [RingSettingsController],
  providers: [
    AppRingChannel,
    IncomingCallsService,
    OutboundLimitsService,
    ParticipantSockets,
    RingChannels,
    RingSettingsService,
  ],
  exports: [IncomingCallsService, OutboundLimitsService, ParticipantSockets, RingChannels],
})
export class RingingModule {}
